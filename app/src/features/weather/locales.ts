import { defineCatalogue } from '../../i18n/catalogue';

export const weatherCatalogue = defineCatalogue({
    en: {
        now: 'Now',
        loading: 'Loading the weather',
        changeLocation: 'Changes the location for the weather',
        attribution: 'Weather data by Open-Meteo.com',
        lastUpdated: 'Last updated {{time}}',
        lastUpdatedYesterday: 'Last updated yesterday, {{time}}',
        symbols: {
            clear: 'Clear',
            partlyCloudy: 'Partly cloudy',
            cloudy: 'Cloudy',
            fog: 'Fog',
            drizzle: 'Drizzle',
            rain: 'Rain',
            snow: 'Snow',
            thunder: 'Thunderstorm',
        },
        outlook: {
            dry: 'Dry for the next 12 hours',
            rain: {
                starts: 'Rain from {{time}}',
                ends: 'Rain until {{time}}',
                continues: 'Steady rain',
            },
            snow: {
                starts: 'Snow from {{time}}',
                ends: 'Snow until {{time}}',
                continues: 'Steady snow',
            },
        },
        unavailable: {
            title: 'Weather unavailable',
            message: 'Outfits are suggested without it for now.',
            offlineMessage: 'Outfits are suggested without it until you’re back online.',
        },
        prompt: {
            title: 'Dress for the weather',
            message: 'Tell Lapel where you are, and outfits will suit the forecast.',
            messageWithoutPosition: 'Your location is off. Which city are you in?',
            chooseCity: 'Choose a city',
        },
        position: {
            use: 'Use my location',
            current: 'Your location',
            finding: 'Finding you…',
            blocked: 'Lapel isn’t allowed to use your location.',
            notFound: 'Your phone couldn’t find its location. Choose a city instead.',
        },
        homeCity: {
            title: 'Weather location',
            label: 'Home city',
            explanation:
                'Your location is rounded to about 10 km before it leaves your phone. In Travel Mode, the weather comes from your destination.',
        },
        search: {
            label: 'Search for a city',
            clear: 'Clear search',
            noResults:
                'No city matches “{{query}}”. Check the spelling or try a larger town nearby.',
            credit: 'Cities from GeoNames',
        },
    },
    fr: {
        now: 'Maint.',
        loading: 'Chargement de la météo',
        changeLocation: 'Modifie le lieu de la météo',
        attribution: 'Données météo d’Open-Meteo.com',
        lastUpdated: 'Mis à jour à {{time}}',
        lastUpdatedYesterday: 'Mis à jour hier à {{time}}',
        symbols: {
            clear: 'Ciel dégagé',
            partlyCloudy: 'Éclaircies',
            cloudy: 'Nuageux',
            fog: 'Brouillard',
            drizzle: 'Bruine',
            rain: 'Pluie',
            snow: 'Neige',
            thunder: 'Orage',
        },
        outlook: {
            dry: 'Sec pendant 12 h',
            rain: {
                starts: 'Pluie dès {{time}}',
                ends: 'Pluie jusqu’à {{time}}',
                continues: 'Pluie continue',
            },
            snow: {
                starts: 'Neige dès {{time}}',
                ends: 'Neige jusqu’à {{time}}',
                continues: 'Neige continue',
            },
        },
        unavailable: {
            title: 'Météo indisponible',
            message: 'Les tenues sont proposées sans en tenir compte pour l’instant.',
            offlineMessage:
                'Les tenues sont proposées sans en tenir compte jusqu’au retour de la connexion.',
        },
        prompt: {
            title: 'Des tenues selon la météo',
            message: 'Indiquez où vous êtes pour des tenues adaptées aux prévisions.',
            messageWithoutPosition:
                'Votre position est désactivée. Dans quelle ville êtes-vous\u00a0?',
            chooseCity: 'Choisir une ville',
        },
        position: {
            use: 'Utiliser ma position',
            current: 'Votre position',
            finding: 'Localisation…',
            blocked: 'Lapel n’a pas accès à votre position.',
            notFound: 'Votre téléphone n’a pas trouvé sa position. Choisissez plutôt une ville.',
        },
        homeCity: {
            title: 'Lieu de la météo',
            label: 'Votre ville',
            explanation:
                'Votre position est arrondie à environ 10 km avant de quitter votre téléphone. En mode voyage, la météo est celle de votre destination.',
        },
        search: {
            label: 'Rechercher une ville',
            clear: 'Effacer la recherche',
            noResults:
                'Aucune ville ne correspond à «\u00a0{{query}}\u00a0». Vérifiez l’orthographe ou essayez une ville voisine plus grande.',
            credit: 'Villes issues de GeoNames',
        },
    },
    es: {
        now: 'Ahora',
        loading: 'Cargando el tiempo',
        changeLocation: 'Cambia la ubicación del tiempo',
        attribution: 'Datos del tiempo de Open-Meteo.com',
        lastUpdated: 'Actualizado: {{time}}',
        lastUpdatedYesterday: 'Actualizado: ayer, {{time}}',
        symbols: {
            clear: 'Despejado',
            partlyCloudy: 'Parcialmente nublado',
            cloudy: 'Nublado',
            fog: 'Niebla',
            drizzle: 'Llovizna',
            rain: 'Lluvia',
            snow: 'Nieve',
            thunder: 'Tormenta',
        },
        outlook: {
            dry: '12 horas sin lluvia',
            rain: {
                starts: 'Lluvia desde las {{time}}',
                ends: 'Lluvia hasta las {{time}}',
                continues: 'Lluvia continua',
            },
            snow: {
                starts: 'Nieve desde las {{time}}',
                ends: 'Nieve hasta las {{time}}',
                continues: 'Nieve continua',
            },
        },
        unavailable: {
            title: 'Tiempo no disponible',
            message: 'Por ahora, los looks se sugieren sin tenerlo en cuenta.',
            offlineMessage:
                'Los looks se sugieren sin tenerlo en cuenta hasta que vuelvas a tener conexión.',
        },
        prompt: {
            title: 'Vístete según el tiempo',
            message: 'Dinos dónde estás y los looks se adaptarán a la previsión.',
            messageWithoutPosition: 'Tu ubicación está desactivada. ¿En qué ciudad estás?',
            chooseCity: 'Elegir una ciudad',
        },
        position: {
            use: 'Usar mi ubicación',
            current: 'Tu ubicación',
            finding: 'Buscando tu ubicación…',
            blocked: 'Lapel no tiene permiso para usar tu ubicación.',
            notFound: 'Tu móvil no ha encontrado su ubicación. Elige una ciudad.',
        },
        homeCity: {
            title: 'Ubicación del tiempo',
            label: 'Tu ciudad',
            explanation:
                'Tu ubicación se redondea a unos 10 km antes de salir del móvil. En el modo viaje se usa el tiempo de tu destino.',
        },
        search: {
            label: 'Buscar una ciudad',
            clear: 'Borrar la búsqueda',
            noResults:
                'Ninguna ciudad coincide con «{{query}}». Revisa cómo se escribe o prueba con una ciudad cercana más grande.',
            credit: 'Ciudades de GeoNames',
        },
    },
    de: {
        now: 'Jetzt',
        loading: 'Wetter wird geladen',
        changeLocation: 'Ändert den Ort für das Wetter',
        attribution: 'Wetterdaten von Open-Meteo.com',
        lastUpdated: 'Stand: {{time}} Uhr',
        lastUpdatedYesterday: 'Stand: gestern, {{time}} Uhr',
        symbols: {
            clear: 'Klar',
            partlyCloudy: 'Teils bewölkt',
            cloudy: 'Bewölkt',
            fog: 'Nebel',
            drizzle: 'Nieselregen',
            rain: 'Regen',
            snow: 'Schnee',
            thunder: 'Gewitter',
        },
        outlook: {
            dry: '12 Stunden trocken',
            rain: {
                starts: 'Regen ab {{time}}',
                ends: 'Regen bis {{time}}',
                continues: 'Dauerregen',
            },
            snow: {
                starts: 'Schnee ab {{time}}',
                ends: 'Schnee bis {{time}}',
                continues: 'Anhaltender Schneefall',
            },
        },
        unavailable: {
            title: 'Wetter nicht verfügbar',
            message: 'Outfits werden vorerst ohne Wetterdaten vorgeschlagen.',
            offlineMessage:
                'Bis du wieder online bist, werden Outfits ohne Wetterdaten vorgeschlagen.',
        },
        prompt: {
            title: 'Passend zum Wetter',
            message: 'Sag uns, wo du bist, dann passen die Outfits zur Vorhersage.',
            messageWithoutPosition: 'Dein Standort ist aus. In welcher Stadt bist du?',
            chooseCity: 'Stadt wählen',
        },
        position: {
            use: 'Standort verwenden',
            current: 'Dein Standort',
            finding: 'Standort wird gesucht …',
            blocked: 'Lapel darf deinen Standort nicht verwenden.',
            notFound:
                'Dein Handy konnte seinen Standort nicht finden. Wähle stattdessen eine Stadt.',
        },
        homeCity: {
            title: 'Ort fürs Wetter',
            label: 'Deine Stadt',
            explanation:
                'Dein Standort wird auf etwa 10 km gerundet, bevor er dein Handy verlässt. Im Reisemodus gilt das Wetter am Reiseziel.',
        },
        search: {
            label: 'Stadt suchen',
            clear: 'Suche löschen',
            noResults:
                'Keine Stadt passt zu „{{query}}“. Prüfe die Schreibweise oder versuche es mit einem größeren Ort in der Nähe.',
            credit: 'Städte von GeoNames',
        },
    },
    it: {
        now: 'Ora',
        loading: 'Caricamento del meteo',
        changeLocation: 'Cambia la località del meteo',
        attribution: 'Dati meteo di Open-Meteo.com',
        lastUpdated: 'Aggiornato: {{time}}',
        lastUpdatedYesterday: 'Aggiornato: ieri, {{time}}',
        symbols: {
            clear: 'Sereno',
            partlyCloudy: 'Poco nuvoloso',
            cloudy: 'Nuvoloso',
            fog: 'Nebbia',
            drizzle: 'Pioviggine',
            rain: 'Pioggia',
            snow: 'Neve',
            thunder: 'Temporale',
        },
        outlook: {
            dry: 'Niente pioggia per 12 ore',
            rain: {
                starts: 'Pioggia dalle {{time}}',
                ends: 'Pioggia fino alle {{time}}',
                continues: 'Pioggia continua',
            },
            snow: {
                starts: 'Neve dalle {{time}}',
                ends: 'Neve fino alle {{time}}',
                continues: 'Neve continua',
            },
        },
        unavailable: {
            title: 'Meteo non disponibile',
            message: 'Per ora gli outfit vengono suggeriti senza tenerne conto.',
            offlineMessage:
                'Gli outfit vengono suggeriti senza tenerne conto finché non torni online.',
        },
        prompt: {
            title: 'Vestiti in base al meteo',
            message: 'Dicci dove sei e gli outfit seguiranno le previsioni.',
            messageWithoutPosition: 'La tua posizione è disattivata. In che città ti trovi?',
            chooseCity: 'Scegli una città',
        },
        position: {
            use: 'Usa la mia posizione',
            current: 'La tua posizione',
            finding: 'Ricerca della posizione…',
            blocked: 'Lapel non ha accesso alla tua posizione.',
            notFound: 'Il telefono non ha trovato la posizione. Scegli una città.',
        },
        homeCity: {
            title: 'Località del meteo',
            label: 'La tua città',
            explanation:
                'La tua posizione viene arrotondata a circa 10 km prima di lasciare il telefono. In modalità viaggio il meteo è quello della destinazione.',
        },
        search: {
            label: 'Cerca una città',
            clear: 'Cancella la ricerca',
            noResults:
                'Nessuna città corrisponde a «{{query}}». Controlla come è scritta o prova con una città vicina più grande.',
            credit: 'Città da GeoNames',
        },
    },
});
