/**
 * Registers fakes where the compiled native modules would be, so that each
 * library's own JavaScript runs. They follow the libraries' native source.
 */
import { NativeModules } from 'react-native';
import { HtmlToPdf, RNPrint, RNShare } from './documentModules';
import { ReactNativeFs } from './fileSystemModule';
import { ImagePicker, RNCImageEditor } from './imageModules';
import { createSandbox, deleteSandbox } from './sandbox';
import { RNAsyncStorage, storedValues } from './storageModule';
import * as systemModules from './systemModules';

Object.assign(NativeModules, systemModules, {
  HtmlToPdf,
  ImagePicker,
  ReactNativeFs,
  RNAsyncStorage,
  RNCImageEditor,
  RNPrint,
  RNShare,
});

beforeAll(createSandbox);

afterEach(() => {
  jest.clearAllMocks();
  storedValues.clear();
  deleteSandbox();
  createSandbox();
});

afterAll(deleteSandbox);
