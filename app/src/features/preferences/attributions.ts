interface Attribution {
    name: string;
    /** The authors and the licence. */
    attribution: string;
    url: string;
}

/** Third-party works that the app or its server ships. Proper names only, so not translated. */
export const ATTRIBUTIONS = {
    data: [
        {
            name: 'Open-Meteo',
            attribution: 'Open-Meteo.com · CC BY 4.0',
            url: 'https://open-meteo.com/',
        },
        {
            name: 'GeoNames',
            attribution: 'geonames.org · CC BY 4.0',
            url: 'https://www.geonames.org/',
        },
        {
            name: 'Köppen-Geiger',
            attribution: 'Kottek et al. 2006, Rubel et al. 2017',
            url: 'https://koeppen-geiger.vu-wien.ac.at/present.htm',
        },
        {
            name: 'Timezone Boundary Builder',
            attribution: 'Evan Siroky, © OpenStreetMap contributors · ODbL',
            url: 'https://github.com/evansiroky/timezone-boundary-builder',
        },
        {
            name: 'Polyvore dataset',
            attribution: 'xthan, WangXin93 · MIT',
            url: 'https://github.com/WangXin93/fashion_compatibility_mcn',
        },
    ],
    models: [
        {
            name: 'U²-Net',
            attribution: 'Xuebin Qin et al. · Apache 2.0',
            url: 'https://github.com/xuebinqin/U-2-Net',
        },
        {
            name: 'PaddleOCR',
            attribution: 'PaddlePaddle · Apache 2.0',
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
            attribution: 'The Poppins Project Authors · SIL OFL 1.1',
            url: 'https://github.com/itfoundry/Poppins',
        },
        {
            name: 'Material Design Icons',
            attribution: 'Pictogrammers · Apache 2.0',
            url: 'https://pictogrammers.com/library/mdi/',
        },
    ],
} satisfies Record<string, Attribution[]>;
