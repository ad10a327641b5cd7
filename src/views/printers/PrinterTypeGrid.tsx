import { useTranslation } from '../../i18n';
import { PRINTER_TYPES, type PrinterType } from '../../models/printer';
import { useFieldStyles } from '../../ui/FieldLayout';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { PRINTER_ICONS } from './printerIcons';

type Props = {
  selectedType: PrinterType | null;
  onSelect: (type: PrinterType) => void;
};

export function PrinterTypeGrid({ selectedType, onSelect }: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();

  return (
    <Row
      wrap
      align="stretch"
      role="radiogroup"
      aria-label={t('printers.form.type')}
    >
      {PRINTER_TYPES.map(type => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(type)}
            style={[
              fieldStyles.box,
              styles.tile,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={isSelected ? 'check-circle' : PRINTER_ICONS[type]} />
            <Typography variant="bodyStrong" style={styles.label}>
              {t(`printers.types.${type}`)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, flexBasis: '40%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flex: 1 },
}));
