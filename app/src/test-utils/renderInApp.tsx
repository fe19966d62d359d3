import { render } from '@testing-library/react-native';
import { AppProviders } from '../AppProviders';
import { createTestStore } from './testStore';

/** Draws `ui` inside the app's providers, on a store made by `createTestStore(options)`. */
export async function renderInApp(ui, options = {}) {
  const store = await createTestStore(options);
  return { store, ...render(<AppProviders store={store}>{ui}</AppProviders>) };
}
