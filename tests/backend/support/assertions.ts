import { expect } from 'vitest';

export const expectErrorCode = (call, code) => expect(call).rejects.toMatchObject({ code });

export const expectFieldError = (call, fields) =>
  expect(call).rejects.toMatchObject({ code: 'INVALID_INPUT', fields });
