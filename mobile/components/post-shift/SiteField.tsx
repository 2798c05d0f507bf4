import { StackActions, useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useSite } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { ChooserField } from '../form/ChooserField';
import type { FieldBinding } from '../form/field-binding';
import { SiteSheet } from '../ops-sites/SiteSheet';

export function SiteField({ value, onChange, error, inputRef }: FieldBinding<string | null>): ReactNode {
  const { t, explain } = useText();
  const navigation = useNavigation();
  const query = useSite(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useImperativeHandle(inputRef, () => ({ focus: () => setIsSheetOpen(true) }));

  function openSiteForm(): void {
    setIsSheetOpen(false);
    navigation.dispatch(StackActions.push('OpsSite', { returnTo: 'OpsPostShift' }));
  }

  return (
    <>
      <ChooserField
        label={t('opsSites.site')}
        icon={Building}
        text={query.data?.name ?? ''}
        error={query.isLoadingError ? explain(query.error) : error}
        onOpen={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SiteSheet
          subtitle={error}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button variant="tinted" icon={Plus} label={t('opsSites.add')} onPress={openSiteForm} />}
        />
      )}
    </>
  );
}
