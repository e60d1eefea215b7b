import {CurrencyList, type CurrencyListProps} from '../CurrencyList';
import {Sheet, type SheetControlProps} from '../Sheet';

interface CurrencySheetProps extends SheetControlProps, CurrencyListProps {
  title: string;
}

export function CurrencySheet({selectedCurrency, onSelect, ...sheetProps}: CurrencySheetProps) {
  return (
    <Sheet isTall {...sheetProps}>
      <CurrencyList
        selectedCurrency={selectedCurrency}
        onSelect={currency => {
          sheetProps.onClose();
          onSelect(currency);
        }}
      />
    </Sheet>
  );
}
