import { Share } from 'react-native';
import { shareLink } from '@/device/share-link';

test('the shared message contains the URL', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Cleaner at Harbor Hall', 'https://relevo.test/app/shift/1');
  expect(share).toHaveBeenCalledWith({ message: 'Cleaner at Harbor Hall\nhttps://relevo.test/app/shift/1' });
});
