import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { sessionEnded } from '../../src/redux/sessionSlice';
import { buildImageSource } from '../../src/utils/images';
import { renderComponent } from '../support';

const THUMBNAIL_URL = 'https://api.example.com/media/1/thumbnail/cake.jpg';

test('the cache key of an image excludes its signature', () => {
  const uri = `${THUMBNAIL_URL}?expires=1&signature=a`;

  expect(buildImageSource(uri)).toEqual({ uri, cacheKey: THUMBNAIL_URL });
});

test('the end of a session deletes the cached images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const { store } = await renderComponent(null);

  await act(async () => store.dispatch(sessionEnded()));

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
