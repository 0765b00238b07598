import { defineCatalogue } from '../../i18n/catalogue';

export const wardrobeCatalogue = defineCatalogue({
    en: { all: 'All', clearSearch: 'Clear search', noMatches: { title: 'Nothing matches' } },
    fr: {
        all: 'Tout',
        clearSearch: 'Effacer la recherche',
        noMatches: { title: 'Aucun résultat' },
    },
    es: { all: 'Todo', clearSearch: 'Borrar la búsqueda', noMatches: { title: 'Sin resultados' } },
    de: { all: 'Alle', clearSearch: 'Suche löschen', noMatches: { title: 'Keine Treffer' } },
    it: {
        all: 'Tutto',
        clearSearch: 'Cancella la ricerca',
        noMatches: { title: 'Nessun risultato' },
    },
});
