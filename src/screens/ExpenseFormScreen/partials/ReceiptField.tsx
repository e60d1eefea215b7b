import {FormRow} from '@components/molecules/FormRow';
import {ListRow} from '@components/molecules/ListRow';
import {RowWithAction} from '@components/molecules/RowWithAction';
import {SIZES} from '@constants/layout';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useRetainedPhoto} from '@hooks/useRetainedPhoto';
import {useVisibility} from '@hooks/useVisibility';
import {useNavigation} from '@react-navigation/native';
import {ReceiptImage} from '@screens/partials/ReceiptImage';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useExpenseField} from '../useExpenseField';
import {ReceiptPhotoSheet} from './ReceiptPhotoSheet';

export function ReceiptField() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const sheet = useVisibility();
  const [receipt, setReceipt] = useExpenseField('receipt');
  const fileName = receipt?.imageUri;
  useRetainedPhoto(fileName);

  return (
    <>
      {fileName ? (
        <RowWithAction
          icon={faPen}
          accessibilityLabel={t('receipts.photo.change')}
          onPress={sheet.show}>
          <ListRow
            leading={
              <ReceiptImage
                fileName={fileName}
                style={[styles.thumbnail, {borderColor: colors.chartMuted}]}
              />
            }
            title={t('receipts.photo.title')}
            subtitle={t('receipts.photo.viewHint')}
            accessibilityLabel={t('receipts.photo.view')}
            onPress={() => navigation.navigate('ReceiptPhoto', {fileName})}
          />
        </RowWithAction>
      ) : (
        <FormRow
          icon={faReceipt}
          label={t('receipts.photo.title')}
          placeholder={t('common.optional')}
          onPress={sheet.show}
        />
      )}
      <ReceiptPhotoSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        hasPhoto={receipt !== null}
        onChange={setReceipt}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: 10, borderWidth: 1},
});
