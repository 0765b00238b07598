interface Attribution {
    name: string;
    /** The authors and the licence. */
    attribution: string;
    url: string;
}

/** Third-party works that the app or its server ships. As in docs/credits.md, untranslated. */
export const ATTRIBUTIONS = {
    data: [
        {
            name: 'Open-Meteo',
            attribution: 'Weather data by Open-Meteo.com, adapted · CC\u00a0BY\u00a04.0',
            url: 'https://open-meteo.com/en/licence',
        },
        {
            name: 'GeoNames',
            attribution: 'geonames.org, adapted · CC\u00a0BY\u00a04.0',
            url: 'https://www.geonames.org/',
        },
        {
            name: 'CC BY 4.0',
            attribution: 'Creative Commons Attribution 4.0 International',
            url: 'https://creativecommons.org/licenses/by/4.0/',
        },
        {
            name: 'Köppen-Geiger',
            attribution: 'Kottek et al. 2006, Rubel et al. 2017',
            url: 'https://koeppen-geiger.vu-wien.ac.at/present.htm',
        },
        {
            name: 'Deutscher Wetterdienst',
            attribution: 'Data basis: CLIMAT reports, values processed',
            url: 'https://opendata.dwd.de/climate_environment/CDC/',
        },
        {
            name: 'Timezone Boundary Builder',
            attribution: 'Evan Siroky, © OpenStreetMap contributors · ODbL',
            url: 'https://github.com/evansiroky/timezone-boundary-builder',
        },
        {
            name: 'Polyvore-T',
            attribution: 'Xintong Han et al. · Apache\u00a02.0, WangXin93 · MIT',
            url: 'https://github.com/WangXin93/fashion_compatibility_mcn',
        },
    ],
    models: [
        {
            name: 'U²-Netp',
            attribution: 'Xuebin Qin et al., modified · Apache\u00a02.0',
            url: 'https://github.com/xuebinqin/U-2-Net',
        },
        {
            name: 'PP-OCRv4',
            attribution: 'PaddlePaddle Authors · Apache\u00a02.0',
            url: 'https://github.com/PaddlePaddle/PaddleOCR',
        },
        {
            name: 'Clothing dataset',
            attribution: 'Alexey Grigorev et al. · CC0',
            url: 'https://github.com/alexeygrigorev/clothing-dataset',
        },
    ],
    design: [
        {
            name: 'Poppins',
            attribution: 'The Poppins Project Authors · SIL\u00a0OFL\u00a01.1',
            url: 'https://github.com/itfoundry/Poppins',
        },
        {
            name: 'Material Design Icons',
            attribution: 'Pictogrammers · Apache\u00a02.0',
            url: 'https://pictogrammers.com/library/mdi/',
        },
    ],
} satisfies Record<string, Attribution[]>;
