import { useTranslation } from '../../i18n';
import { MAX_ORDER_TEXT_LENGTH } from '../../models/order';
import { SearchField } from '../../ui/SearchField';

type Props = { value: string; onChangeText: (text: string) => void };

export function OrderSearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <SearchField
      placeholder={t('orders.searchPlaceholder')}
      clearLabel={t('common.clear')}
      maxLength={MAX_ORDER_TEXT_LENGTH}
      {...props}
    />
  );
}
