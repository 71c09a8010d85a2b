import { configureStore, createAsyncThunk } from '@reduxjs/toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reportEndpointBugs } from '../../src/state/api/reportEndpointBugs';
import { OFFLINE } from '../../src/utils/failure';

test('a call that throws is reported, and one that fails or is abandoned is not', async () => {
  const reports = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => reports.mockRestore());
  const store = configureStore({
    reducer: () => null,
    middleware: (all) => all().concat(reportEndpointBugs),
  });
  const call = (work) => store.dispatch(createAsyncThunk('call', work)());

  await call((_, { rejectWithValue }) => rejectWithValue(OFFLINE));
  const abandoned = call(() => new Promise(() => undefined));
  abandoned.abort();
  await abandoned;
  await call(() => Promise.reject(new TypeError('x is undefined')));
  expect(reports.mock.calls).toMatchObject([[{ name: 'TypeError', message: 'x is undefined' }]]);
});
