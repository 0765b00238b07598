import { toggleCareSymbol } from './care';

describe('toggleCareSymbol', () => {
    it('replaces the symbol of the same group and keeps the others', () => {
        expect(toggleCareSymbol(['wash40', 'noIron'], 'handWash')).toEqual(['handWash', 'noIron']);
    });

    it('removes a symbol that is present', () => {
        expect(toggleCareSymbol(['wash40', 'noIron'], 'wash40')).toEqual(['noIron']);
    });
});
