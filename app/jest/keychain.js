/* eslint-env jest */
const enums = require('../../node_modules/react-native-keychain/src/enums');

const entries = new Map();

const keychain = {
  ...enums,
  setGenericPassword: jest.fn(async (username, password, { service = '' } = {}) => {
    entries.set(service, { username, password, service });
    return { service, storage: enums.STORAGE_TYPE.AES_GCM_NO_AUTH };
  }),
  getGenericPassword: jest.fn(async ({ service = '' } = {}) => entries.get(service) ?? false),
  hasGenericPassword: jest.fn(async ({ service = '' } = {}) => entries.has(service)),
  resetGenericPassword: jest.fn(async ({ service = '' } = {}) => {
    entries.delete(service);
    return true;
  }),
};

module.exports = { __esModule: true, default: keychain, ...keychain };
