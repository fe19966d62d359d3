import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { waitingImages } from '../../../services/waitingImages';
import { selectPhotos, uploadWaitingPhotos } from '../../../store/photos/photos';
import { renderInApp } from '../../../test-utils/renderInApp';
import { createTestStore, TEST_PATIENT } from '../../../test-utils/testStore';
import { AddPhotoSheet } from '../AddPhotoSheet';

const openSheet = () => renderInApp(<AddPhotoSheet photos={[]} onClose={() => {}} />);
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test.each([
  ['iOS', '/tmp/picked.jpg'],
  ['Android', 'file:///tmp/picked.jpg'],
])('on %s a waiting photo outlives its temporary file and a restart', async (_platform, path) => {
  const picked = new File('file:///tmp/picked.jpg');
  picked.write('pixels');
  ImagePicker.openCamera.mockResolvedValueOnce({ path });
  const { store } = await openSheet();
  await press('Camera');
  await waitFor(() => expect(selectPhotos(store.getState())).toHaveLength(1));
  expect(ImagePicker.openCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ compressImageMaxWidth: 2048, compressImageMaxHeight: 2048 }),
  );

  picked.delete();
  const restarted = await createTestStore({ device: store.device });
  await expect(restarted.dispatch(uploadWaitingPhotos())).rejects.toThrow('offline');
  const [photo] = selectPhotos(restarted.getState());
  expect(photo).toEqual(expect.not.objectContaining({ problem: expect.anything() }));
  expect(await new File(await waitingImages.uriOf(TEST_PATIENT.id, photo.id)).text()).toBe(
    'pixels',
  );
});

test('a denied camera leaves the gallery, and a hint with a link to Settings', async () => {
  ImagePicker.openCamera.mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
  await openSheet();
  await press('Camera');
  await screen.findByText(/camera is turned off/);
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeTruthy();

  await press('Open Settings');
  await screen.findByRole('button', { name: 'Camera' });
  expect(Linking.openSettings).toHaveBeenCalled();
});
