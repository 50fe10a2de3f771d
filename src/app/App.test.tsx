import {act, render, screen, waitFor, within} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {pressButton, renderApp} from '@test/renderApp';
import {listStoredUserIds} from '@/shared/storage/memberStorage';
import {Button} from '@/shared/ui/Button';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {useToast} from '@/shared/ui/ToastProvider';
import {App} from './App';
import {AppProviders} from './AppProviders';
import {loadAppStores} from './loadAppStores';

async function renderInProviders(children) {
  const services = createFakeServices();
  render(
    <AppProviders services={services} stores={await loadAppStores(services)}>
      {children}
    </AppProviders>,
  );
}

describe('after an exception', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => console.error.mockRestore());

  it('offers to load the stores again', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    render(<App services={services} />);

    await pressButton('Try again');

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });

  it('offers to render again', async () => {
    const getContent = jest.fn(() => {
      throw new Error('Render failure');
    });
    const Content = () => <Text>{getContent()}</Text>;
    await renderInProviders(<Content />);

    getContent.mockReturnValue('Recovered');
    await pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('after the token has been rejected', () => {
  async function restartWithRejectedToken({isDeleted}) {
    const {services, network} = await renderApp();
    screen.unmount();
    const responses = {
      'POST /sync': createErrorResponse(401, 'unauthorized'),
      'GET /account/deletion': {isDeleted},
    };
    await renderApp({services, session: null, responses});
    await waitFor(() => expect(network.getRequests('GET /account/deletion')).toHaveLength(1));
    await act(async () => undefined);
    return services;
  }

  it('erases the data of a deleted account', async () => {
    const {storage} = await restartWithRejectedToken({isDeleted: true});

    expect(await listStoredUserIds(storage)).toEqual([]);
  });

  it('keeps the data of an account that still exists', async () => {
    const {storage} = await restartWithRejectedToken({isDeleted: false});

    expect(await listStoredUserIds(storage)).toHaveLength(1);
  });
});

it('shows a toast inside an open modal', async () => {
  function SaveButton() {
    const {showToast} = useToast();
    return <Button label="Save" onPress={() => showToast({message: 'Saved'})} />;
  }
  await renderInProviders(
    <FullScreenModal onBack={jest.fn()}>
      <SaveButton />
    </FullScreenModal>,
  );

  await pressButton('Save');

  expect(within(screen.UNSAFE_getByType(FullScreenModal)).getByText('Saved')).toBeOnTheScreen();
});

it('declines a confirmation that another one replaces', async () => {
  const onResult = jest.fn();
  function DeleteButton() {
    const requestConfirmation = useConfirm();
    const confirmation = {title: 'Delete it?', message: 'This cannot be undone.', confirmLabel: 'Yes'};
    return <Button label="Delete" onPress={() => void requestConfirmation(confirmation).then(onResult)} />;
  }
  await renderInProviders(<DeleteButton />);
  await pressButton('Delete');

  await pressButton('Delete');

  expect(onResult.mock.calls).toEqual([[false]]);
});
