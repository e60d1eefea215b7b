import {screen} from '@testing-library/react-native';

import {addBill, addPastPayments} from '../support/billBuilders';
import {createTestServices} from '../support/createTestServices';
import {findControl, pressControl, renderApp, typeText} from '../support/renderApp';

async function payOpenOccurrence(amountText) {
  await pressControl('Mark paid');
  await typeText('Amount paid', amountText);
  await pressControl('Save payment');
}

it('check 7: shows a rising arrow after payments of 40, 42, 45 and 48', async () => {
  await renderApp(await createTestServices());
  await pressControl('Bills');
  await pressControl('Add bill');
  await typeText('Expected amount', '45');
  await typeText('Name', 'Electricity');
  await pressControl('Save bill');
  await pressControl(/^Electricity,/);

  await payOpenOccurrence('40');
  await payOpenOccurrence('42');
  await payOpenOccurrence('45');
  await payOpenOccurrence('48');
  await pressControl('Back');

  expect(await findControl('Electricity, $45.00, Due May 21, Rising')).toBeOnTheScreen();
});

it('check 8: shows the anomaly badge for a payment of 70 after payments near 45', async () => {
  const services = await createTestServices();
  await addPastPayments(services, await addBill(services), ['44', '45', '46']);
  await renderApp(services);
  await pressControl('Bills');
  await pressControl(/^Electricity,/);

  await payOpenOccurrence('70');
  await pressControl('Back');

  expect(screen.getByText('Unusual')).toBeOnTheScreen();
});
