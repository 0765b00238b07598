import type { CallRequest } from '@lapel/domain/contracts/contract';
import { deflateSync, strFromU8, strToU8 } from 'fflate';

/** A smaller input uploads about as fast as it deflates. */
const MIN_DEFLATED_LENGTH = 20_000;
/** The default level takes up to 2.5 times the CPU time for a sixth fewer bytes. */
const DEFLATE_LEVEL = 1;

/** Deflates a large input, such as the wardrobe. The Firebase SDK cannot compress a request body. */
export function deflateRequest(request: CallRequest): CallRequest {
    const json = JSON.stringify(request.input ?? null);
    if (json.length < MIN_DEFLATED_LENGTH) {
        return request;
    }
    const bytes = deflateSync(strToU8(json), { level: DEFLATE_LEVEL });
    const latin1Text = strFromU8(bytes, true);
    return { ...request, input: null, deflatedInput: btoa(latin1Text) };
}
