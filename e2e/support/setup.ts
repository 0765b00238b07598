import { closeBrowser, closePages } from './browser';

jest.setTimeout(180_000);

afterEach(closePages);
afterAll(closeBrowser);
