import axios from 'axios';

import { sendRequest } from '../../src/api/baseQuery';
import { MultipartBody } from '../../src/api/MultipartBody';
import { createStore } from '../../src/redux/store';
import { createFakeServices } from '../support/fakes/services';

test('an array repeats its field', () => {
  const { formData } = new MultipartBody({ tags: ['menu', 'prices'] });

  expect(formData.getAll('tags')).toEqual(['menu', 'prices']);
});

test.each([null, undefined])('a field that is %s is omitted', (caption) => {
  const { formData } = new MultipartBody({ caption });

  expect(formData.getAll('caption')).toEqual([]);
});

test('upload progress is reported as a fraction of at most 1', async () => {
  const services = createFakeServices();
  const fractions = [];
  jest.spyOn(axios, 'request').mockImplementationOnce(async ({ onUploadProgress }) => {
    [undefined, 0.5, 1.02].forEach((progress) => onUploadProgress({ progress }));
    return { data: {}, headers: {} };
  });

  await sendRequest(
    {
      url: '/upload',
      method: 'POST',
      body: new MultipartBody({}, (fraction) => fractions.push(fraction)),
    },
    { ...createStore(services), extra: services },
  );

  expect(fractions).toEqual([0, 0.5, 1]);
});
