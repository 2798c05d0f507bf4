import { Share } from 'react-native';
import { shareLink } from '@/device/share-link';

test('the shared message contains the URL', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await shareLink('Cleaner at Harbor Hall', 'https://example.com/app/shift/1');

  expect(share).toHaveBeenCalledWith({ message: 'Cleaner at Harbor Hall\nhttps://example.com/app/shift/1' });
});
