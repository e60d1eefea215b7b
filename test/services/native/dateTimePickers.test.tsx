import {ConfirmationProvider} from '@components/organisms/Dialog';
import {OverlayHost, OverlayProvider} from '@components/organisms/Overlay';
import {createI18n} from '@i18n/createI18n';
import {FormatterProvider} from '@i18n/FormatterProvider';
import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {AndroidDateTimeDialog} from '@services/native/AndroidDateTimeDialog';
import {IosDateTimeSheet} from '@services/native/IosDateTimeSheet';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '@theme/ThemeProvider';
import {I18nextProvider} from 'react-i18next';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.useFakeTimers();

const DEVICE_LOCALE = {
  languageTag: 'en-GB',
  currencyCode: 'GBP',
  firstWeekdayIndex: 1,
  uses24HourClock: true,
};
const INITIAL_DATE = new Date('2027-03-07T12:00');
const SELECTED_DATE = new Date('2027-03-09T12:00');

const i18n = createI18n('en');
const onConfirm = jest.fn();
const onCancel = jest.fn();
const props = {mode: 'date', title: 'Date', value: INITIAL_DATE, onConfirm, onCancel};

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterProvider deviceLocale={DEVICE_LOCALE} homeCurrency="GBP" today="2027-03-07">
        <ThemeProvider preference="dark">
          <OverlayProvider>
            <ConfirmationProvider>
              <OverlayHost>{children}</OverlayHost>
            </ConfirmationProvider>
          </OverlayProvider>
        </ThemeProvider>
      </FormatterProvider>
    </I18nextProvider>
  );
}

function getSystemPickerProps() {
  return SystemDateTimePicker.mock.lastCall[0];
}

function selectDate(date) {
  act(() => getSystemPickerProps().onValueChange({nativeEvent: {timestamp: date.getTime()}}, date));
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimeDialog', () => {
  beforeEach(() => {
    render(<AndroidDateTimeDialog {...props} />, {wrapper: Providers});
  });

  it('confirms the selected date', () => {
    selectDate(SELECTED_DATE);

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it.each(['onDismiss', 'onError'])('cancels when the library calls %s', callbackName => {
    getSystemPickerProps()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('uses the clock format and first weekday of the device', () => {
    expect(getSystemPickerProps()).toMatchObject({is24Hour: true, firstDayOfWeek: 1});
  });

  it('keeps the identity of onValueChange across renders', () => {
    const {onValueChange} = getSystemPickerProps();

    screen.rerender(<AndroidDateTimeDialog {...props} />);

    expect(getSystemPickerProps().onValueChange).toBe(onValueChange);
  });
});

describe('IosDateTimeSheet', () => {
  beforeEach(() => {
    render(<IosDateTimeSheet {...props} />, {wrapper: Providers});
  });

  it('confirms the initial date when nothing else was selected', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
  });

  it('confirms the selected date once, on Done', () => {
    selectDate(SELECTED_DATE);

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('cancels when the sheet is closed', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('uses the theme of the app', () => {
    expect(getSystemPickerProps().themeVariant).toBe('dark');
  });
});
