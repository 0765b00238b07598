import { TEST_PASSWORD } from '../testLogins';
import { findDevCode } from './bundleInspection';

it('finds a module from dev/', () => {
    const sourcePaths = ['/app/index.tsx', '/dev/fakes/fakeReceipt.ts'];

    expect(findDevCode(Buffer.alloc(0), sourcePaths)).toEqual(['/dev/fakes/fakeReceipt.ts']);
});

it("accepts a library's own dev directory", () => {
    expect(findDevCode(Buffer.alloc(0), ['/node_modules/library/dev/index.js'])).toEqual([]);
});

it('finds a test login in bytecode', () => {
    const content = Buffer.concat([Buffer.from([0xc6, 0x1f, 0]), Buffer.from(TEST_PASSWORD)]);

    expect(findDevCode(content, [])).toEqual([TEST_PASSWORD]);
});
