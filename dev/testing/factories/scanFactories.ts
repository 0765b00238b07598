import type { ScanMatch } from '@lapel/domain/contracts/scans';
import type { Garment } from '@lapel/domain/garments/garment';

export function buildMatch({ id }: Garment, overrides: Partial<ScanMatch> = {}): ScanMatch {
    return { garmentId: id, basis: 'photo', confidence: 0.9, count: 1, ...overrides };
}
