import { deflateRawSync } from 'node:zlib';

import { deflateRequest } from '@lapel/app/src/services/firebase/deflateRequest';
import type { CallRequest } from '@lapel/domain/contracts/contract';

import { MAX_INFLATED_BYTES, readRequestInput } from './requestInput';

const LARGE_INPUT = { names: Array.from({ length: 2000 }, (_, index) => `Écru 👕 ${index}`) };

function buildRequest(fields: Partial<CallRequest>): CallRequest {
    return { requestId: 'request', timeZone: 'UTC', input: null, ...fields };
}

function deflateText(text: string): string {
    return deflateRawSync(text).toString('base64');
}

describe('deflateRequest', () => {
    it('leaves a small input plain', () => {
        const request = buildRequest({ input: { lat: 51.5, lon: -0.1 } });

        expect(deflateRequest(request)).toEqual(request);
    });

    it('makes a large request smaller', () => {
        const request = buildRequest({ input: LARGE_INPUT });

        expect(JSON.stringify(deflateRequest(request)).length).toBeLessThan(
            JSON.stringify(request).length / 2,
        );
    });
});

describe('readRequestInput', () => {
    it('returns a plain input', () => {
        expect(readRequestInput(buildRequest({ input: LARGE_INPUT }))).toBe(LARGE_INPUT);
    });

    it('restores an input that the app deflated, with its accents and emoji', () => {
        const request = deflateRequest(buildRequest({ input: LARGE_INPUT }));

        expect(readRequestInput(request)).toEqual(LARGE_INPUT);
    });

    it.each([
        ['not deflated', Buffer.from('{"lat":1}').toString('base64')],
        ['not JSON', deflateText('{')],
        ['over the size limit', deflateText(JSON.stringify('a'.repeat(MAX_INFLATED_BYTES)))],
    ])('refuses a deflatedInput that is %s', (_description, deflatedInput) => {
        expect(() => readRequestInput(buildRequest({ deflatedInput }))).toThrow(
            expect.objectContaining({ reason: 'invalidInput' }),
        );
    });
});
