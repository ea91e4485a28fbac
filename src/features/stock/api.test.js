import { api } from '../../api/client';
import { ApiError } from '../../api/ApiError';
import { recordBatch } from './api';

const BATCH = { id: 'batch-1', qty: '3' };

function rejectRequest(code) {
  jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError({ code, message: 'Refused' }));
}

test('a batch that changed before its retry says that the first was recorded', async () => {
  rejectRequest('conflict');

  await expect(recordBatch('product-1', BATCH)).rejects.toThrow(
    'Your first try went through, with the amount you had typed then.',
  );
});

test('any other refusal of a batch keeps its message', async () => {
  rejectRequest('invalid');

  await expect(recordBatch('product-1', BATCH)).rejects.toThrow('Refused');
});
