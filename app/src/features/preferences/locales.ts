import { defineCatalogue } from '../../i18n/catalogue';

export const preferencesCatalogue = defineCatalogue({
    en: {
        title: 'Preferences',
        sections: {
            style: 'Style',
            privacy: 'Privacy',
            general: 'General',
            account: 'Account',
        },
        language: 'Language',
        temperature: 'Temperature',
        homeCity: 'Home city',
        notSet: 'Not set',
        styleSwipe: {
            title: 'Style swipe',
            subtitle: 'Teach Lapel your taste',
        },
        style: {
            title: 'Your style',
            words: 'Style words',
            avoidColours: 'Colours to avoid',
            dressiness: 'Dressiness',
        },
        dressiness: {
            relaxed: 'Relaxed',
            casual: 'Casual',
            smartCasual: 'Smart casual',
            smart: 'Smart',
            formal: 'Formal',
        },
        consents: {
            aiConsent: {
                title: 'AI analysis',
                summary: 'Outfits, ratings and trip tips',
                sent: 'Your requests, the details of your pieces and trips, your style, recent feedback and the forecast.',
                destination:
                    'Lapel’s own stylist, on our servers at Google Firebase. No outside AI service sees it.',
            },
            photoConsent: {
                title: 'Photo services',
                summary: 'Cut-outs and photo backup',
                sent: 'Photos of your clothes, without location tags. With AI analysis on, we also analyse the ones you add.',
                destination:
                    'Your account, on our servers at Google Firebase. While this is off, photos stay on this phone.',
            },
        },
        consent: {
            title: 'What is sent, and where',
            sentLabel: 'What is sent',
            destinationLabel: 'Where it goes',
            message: 'Nothing goes to AI or photo services until you allow it.',
            withdrawal:
                'Turning a service off stops new transfers; what is already stored stays until you delete it.',
            sync: 'Either way, your pieces, outfits and trips are saved to your account, without photos.',
            allow: 'Allow',
            allowBoth: 'Allow both',
        },
        consentNotice: {
            aiConsent: 'This needs AI analysis, which is off.',
            photoConsent: 'This needs photo services, which are off.',
            both: 'This needs AI analysis and photo services, which are off.',
            action: 'Review',
        },
        export: {
            title: 'Export my data',
            subtitle: 'Your records and photos, as a ZIP file',
            writing: 'Collecting your records and photos. Keep Lapel open.',
            complete: 'Your export is ready, with all your photos.',
            missingPhotos_one:
                '{{count}} photo is missing. It’s only on another phone, or couldn’t be downloaded.',
            missingPhotos_other:
                '{{count}} photos are missing. They’re only on another phone, or couldn’t be downloaded.',
            missingNotes: 'Your styling notes couldn’t be downloaded, so some may be missing.',
            share: 'Save or share',
        },
        legal: {
            terms: 'Terms of use',
            privacyPolicy: 'Privacy policy',
            agreement: 'By continuing, you accept the terms of use.',
        },
        about: {
            title: 'About Lapel',
            version: 'Version {{version}}',
            data: 'Data',
            models: 'Photo analysis',
            design: 'Type and icons',
        },
        deletion: {
            title: 'Delete account',
            headline: 'This can’t be undone',
            message: 'Deleting {{email}} removes, from our servers and all your phones:',
            wardrobe: 'Your wardrobe and its photos',
            history: 'Your outfits, trips and laundry',
            profile: 'Your style, plan and sign-in',
            subscription:
                'This doesn’t cancel your subscription. Cancel it in your app store’s settings.',
            submit: 'Delete my account',
            question: 'Delete your account for good?',
            confirm: 'Delete for good',
        },
    },
    fr: {
        title: 'Préférences',
        sections: {
            style: 'Style',
            privacy: 'Confidentialité',
            general: 'Général',
            account: 'Compte',
        },
        language: 'Langue',
        temperature: 'Température',
        homeCity: 'Votre ville',
        notSet: 'Non définie',
        styleSwipe: {
            title: 'Quiz de style',
            subtitle: 'Apprenez vos goûts à Lapel',
        },
        style: {
            title: 'Votre style',
            words: 'Styles',
            avoidColours: 'Couleurs à éviter',
            dressiness: 'Niveau d’élégance',
        },
        dressiness: {
            relaxed: 'Détendu',
            casual: 'Décontracté',
            smartCasual: 'Chic décontracté',
            smart: 'Habillé',
            formal: 'Très habillé',
        },
        consents: {
            aiConsent: {
                title: 'Analyse par IA',
                summary: 'Tenues, notes et conseils de voyage',
                sent: 'Vos demandes, le détail de vos pièces et voyages, votre style, vos avis récents et la météo.',
                destination:
                    'Le styliste de Lapel, sur nos serveurs chez Google Firebase. Aucun service d’IA tiers n’y a accès.',
            },
            photoConsent: {
                title: 'Services photo',
                summary: 'Détourage et sauvegarde',
                sent: 'Les photos de vos vêtements, sans données de lieu. Avec l’analyse par IA, nous analysons aussi celles que vous ajoutez.',
                destination:
                    'Votre compte, sur nos serveurs chez Google Firebase. Sinon, les photos restent sur ce téléphone.',
            },
        },
        consent: {
            title: 'Ce qui est envoyé, et où',
            sentLabel: 'Ce qui est envoyé',
            destinationLabel: 'Destination',
            message: 'Rien n’est envoyé à l’IA ni aux services photo sans votre accord.',
            withdrawal:
                'Désactiver un service arrête les envois\u00a0; ce qui est déjà stocké le reste jusqu’à ce que vous le supprimiez.',
            sync: 'Dans tous les cas, vos pièces, tenues et voyages sont enregistrés sur votre compte, sans les photos.',
            allow: 'Autoriser',
            allowBoth: 'Autoriser les deux',
        },
        consentNotice: {
            aiConsent: 'L’analyse par IA est nécessaire, mais désactivée.',
            photoConsent: 'Les services photo sont nécessaires, mais désactivés.',
            both: 'L’analyse par IA et les services photo sont nécessaires, mais désactivés.',
            action: 'Voir',
        },
        export: {
            title: 'Exporter mes données',
            subtitle: 'Vos données et photos, en fichier ZIP',
            writing: 'Préparation de vos données et photos. Gardez Lapel ouvert.',
            complete: 'Votre export est prêt, avec toutes vos photos.',
            missingPhotos_one:
                'Il manque {{count}} photo. Elle n’est que sur un autre téléphone, ou n’a pas pu être téléchargée.',
            missingPhotos_other:
                'Il manque {{count}} photos. Elles ne sont que sur un autre téléphone, ou n’ont pas pu être téléchargées.',
            missingNotes:
                'Vos conseils de style n’ont pas pu être téléchargés. Il peut en manquer.',
            share: 'Enregistrer ou partager',
        },
        legal: {
            terms: 'Conditions d’utilisation',
            privacyPolicy: 'Confidentialité',
            agreement: 'En continuant, vous acceptez les conditions d’utilisation.',
        },
        about: {
            title: 'À propos de Lapel',
            version: 'Version {{version}}',
            data: 'Données',
            models: 'Analyse des photos',
            design: 'Police et icônes',
        },
        deletion: {
            title: 'Supprimer le compte',
            headline: 'C’est irréversible',
            message: 'Supprimer {{email}} efface de nos serveurs et de tous vos téléphones\u00a0:',
            wardrobe: 'Votre penderie et ses photos',
            history: 'Vos tenues, voyages et lessives',
            profile: 'Votre style, votre formule et vos identifiants',
            subscription:
                'Cela ne résilie pas votre abonnement. Résiliez-le dans votre boutique d’applications.',
            submit: 'Supprimer mon compte',
            question: 'Supprimer définitivement votre compte\u00a0?',
            confirm: 'Supprimer définitivement',
        },
    },
    es: {
        title: 'Preferencias',
        sections: {
            style: 'Estilo',
            privacy: 'Privacidad',
            general: 'General',
            account: 'Cuenta',
        },
        language: 'Idioma',
        temperature: 'Temperatura',
        homeCity: 'Tu ciudad',
        notSet: 'Sin elegir',
        styleSwipe: {
            title: 'Test de estilo',
            subtitle: 'Enseña tus gustos a Lapel',
        },
        style: {
            title: 'Tu estilo',
            words: 'Estilos',
            avoidColours: 'Colores que evitar',
            dressiness: 'Nivel de elegancia',
        },
        dressiness: {
            relaxed: 'Relajado',
            casual: 'Informal',
            smartCasual: 'Informal elegante',
            smart: 'Elegante',
            formal: 'Formal',
        },
        consents: {
            aiConsent: {
                title: 'Análisis con IA',
                summary: 'Looks, notas y consejos de viaje',
                sent: 'Tus peticiones, los datos de tus prendas y viajes, tu estilo, tus opiniones recientes y la previsión.',
                destination:
                    'Al estilista de Lapel, en nuestros servidores de Google Firebase. Ningún servicio de IA externo lo ve.',
            },
            photoConsent: {
                title: 'Servicios de fotos',
                summary: 'Recortes y copia de tus fotos',
                sent: 'Las fotos de tu ropa, sin datos de ubicación. Si el análisis con IA está activado, también analizamos las que añades.',
                destination:
                    'A tu cuenta, en nuestros servidores de Google Firebase. Si está desactivado, las fotos se quedan en este móvil.',
            },
        },
        consent: {
            title: 'Qué se envía y adónde',
            sentLabel: 'Qué se envía',
            destinationLabel: 'Adónde va',
            message: 'No se envía nada a la IA ni a los servicios de fotos sin tu permiso.',
            withdrawal:
                'Al desactivar un servicio no se envía nada más; lo ya guardado se conserva hasta que lo elimines.',
            sync: 'En cualquier caso, tus prendas, looks y viajes se guardan en tu cuenta, sin las fotos.',
            allow: 'Permitir',
            allowBoth: 'Permitir ambos',
        },
        consentNotice: {
            aiConsent: 'Hace falta el análisis con IA, que está desactivado.',
            photoConsent: 'Hacen falta los servicios de fotos, que están desactivados.',
            both: 'Hacen falta el análisis con IA y los servicios de fotos, que están desactivados.',
            action: 'Revisar',
        },
        export: {
            title: 'Exportar mis datos',
            subtitle: 'Tus datos y fotos, en un archivo ZIP',
            writing: 'Reuniendo tus datos y fotos. Mantén Lapel abierta.',
            complete: 'Tu exportación está lista, con todas tus fotos.',
            missingPhotos_one:
                'Falta {{count}} foto. Solo está en otro móvil o no se ha podido descargar.',
            missingPhotos_other:
                'Faltan {{count}} fotos. Solo están en otro móvil o no se han podido descargar.',
            missingNotes:
                'No se han podido descargar tus notas de estilo, así que puede faltar alguna.',
            share: 'Guardar o compartir',
        },
        legal: {
            terms: 'Condiciones de uso',
            privacyPolicy: 'Privacidad',
            agreement: 'Al continuar, aceptas las condiciones de uso.',
        },
        about: {
            title: 'Acerca de Lapel',
            version: 'Versión {{version}}',
            data: 'Datos',
            models: 'Análisis de fotos',
            design: 'Tipografía e iconos',
        },
        deletion: {
            title: 'Eliminar cuenta',
            headline: 'No se puede deshacer',
            message:
                'Al eliminar {{email}} se borra de nuestros servidores y de todos tus móviles:',
            wardrobe: 'Tu armario y sus fotos',
            history: 'Tus looks, viajes y coladas',
            profile: 'Tu estilo, tu plan y tu acceso',
            subscription: 'Esto no cancela tu suscripción. Cancélala en tu tienda de aplicaciones.',
            submit: 'Eliminar mi cuenta',
            question: '¿Eliminar tu cuenta para siempre?',
            confirm: 'Eliminar para siempre',
        },
    },
    de: {
        title: 'Einstellungen',
        sections: {
            style: 'Stil',
            privacy: 'Datenschutz',
            general: 'Allgemein',
            account: 'Konto',
        },
        language: 'Sprache',
        temperature: 'Temperatur',
        homeCity: 'Deine Stadt',
        notSet: 'Keine',
        styleSwipe: {
            title: 'Stil-Swipe',
            subtitle: 'Zeig Lapel deinen Geschmack',
        },
        style: {
            title: 'Dein Stil',
            words: 'Stile',
            avoidColours: 'Farben, die du meidest',
            dressiness: 'Wie schick',
        },
        dressiness: {
            relaxed: 'Bequem',
            casual: 'Lässig',
            smartCasual: 'Smart Casual',
            smart: 'Schick',
            formal: 'Festlich',
        },
        consents: {
            aiConsent: {
                title: 'KI-Analyse',
                summary: 'Outfits, Bewertungen und Reisetipps',
                sent: 'Deine Anfragen, Angaben zu Teilen und Reisen, dein Stil, dein letztes Feedback und die Vorhersage.',
                destination:
                    'An Lapels eigenen Stylisten auf unseren Servern bei Google Firebase. Kein fremder KI-Dienst sieht es.',
            },
            photoConsent: {
                title: 'Fotodienste',
                summary: 'Freistellen und Sichern',
                sent: 'Fotos deiner Kleidung, ohne Standortdaten. Mit KI-Analyse werten wir neue Fotos auch aus.',
                destination:
                    'In dein Konto auf unseren Servern bei Google Firebase. Solange das aus ist, bleiben Fotos auf diesem Handy.',
            },
        },
        consent: {
            title: 'Was wohin gesendet wird',
            sentLabel: 'Was gesendet wird',
            destinationLabel: 'Wohin es geht',
            message: 'Ohne deine Erlaubnis geht nichts an KI- oder Fotodienste.',
            withdrawal:
                'Schaltest du einen Dienst aus, wird nichts mehr gesendet; Gespeichertes bleibt, bis du es löschst.',
            sync: 'Deine Teile, Outfits und Reisen werden in jedem Fall in deinem Konto gespeichert, ohne Fotos.',
            allow: 'Erlauben',
            allowBoth: 'Beides erlauben',
        },
        consentNotice: {
            aiConsent: 'Dafür muss die KI-Analyse an sein.',
            photoConsent: 'Dafür müssen die Fotodienste an sein.',
            both: 'Dafür müssen KI-Analyse und Fotodienste an sein.',
            action: 'Ansehen',
        },
        export: {
            title: 'Daten exportieren',
            subtitle: 'Daten und Fotos als ZIP',
            writing: 'Deine Daten und Fotos werden gesammelt. Lass Lapel geöffnet.',
            complete: 'Dein Export ist fertig, mit all deinen Fotos.',
            missingPhotos_one:
                '{{count}} Foto fehlt. Es liegt nur auf einem anderen Handy oder ließ sich nicht laden.',
            missingPhotos_other:
                '{{count}} Fotos fehlen. Sie liegen nur auf einem anderen Handy oder ließen sich nicht laden.',
            missingNotes: 'Deine Styling-Tipps ließen sich nicht laden. Vielleicht fehlen welche.',
            share: 'Sichern oder teilen',
        },
        legal: {
            terms: 'Nutzungsbedingungen',
            privacyPolicy: 'Datenschutz',
            agreement: 'Wenn du fortfährst, akzeptierst du die Nutzungsbedingungen.',
        },
        about: {
            title: 'Über Lapel',
            version: 'Version {{version}}',
            data: 'Daten',
            models: 'Fotoanalyse',
            design: 'Schrift und Symbole',
        },
        deletion: {
            title: 'Konto löschen',
            headline: 'Das lässt sich nicht rückgängig machen',
            message:
                'Mit {{email}} verschwindet Folgendes von unseren Servern und all deinen Handys:',
            wardrobe: 'Dein Schrank mit allen Fotos',
            history: 'Deine Outfits, Reisen und Wäsche',
            profile: 'Dein Stil, Tarif und Zugang',
            subscription: 'Dein Abo wird dadurch nicht gekündigt. Kündige es in deinem App-Store.',
            submit: 'Mein Konto löschen',
            question: 'Konto endgültig löschen?',
            confirm: 'Endgültig löschen',
        },
    },
    it: {
        title: 'Preferenze',
        sections: {
            style: 'Stile',
            privacy: 'Privacy',
            general: 'Generali',
            account: 'Account',
        },
        language: 'Lingua',
        temperature: 'Temperatura',
        homeCity: 'La tua città',
        notSet: 'Non impostata',
        styleSwipe: {
            title: 'Quiz di stile',
            subtitle: 'Insegna a Lapel i tuoi gusti',
        },
        style: {
            title: 'Il tuo stile',
            words: 'Stili',
            avoidColours: 'Colori da evitare',
            dressiness: 'Livello di eleganza',
        },
        dressiness: {
            relaxed: 'Comodo',
            casual: 'Casual',
            smartCasual: 'Casual curato',
            smart: 'Elegante',
            formal: 'Formale',
        },
        consents: {
            aiConsent: {
                title: 'Analisi con IA',
                summary: 'Outfit, voti e consigli di viaggio',
                sent: 'Le tue richieste, i dettagli di capi e viaggi, il tuo stile, i giudizi recenti e le previsioni.',
                destination:
                    'Allo stylist di Lapel, sui nostri server presso Google Firebase. Nessun servizio di IA esterno li vede.',
            },
            photoConsent: {
                title: 'Servizi foto',
                summary: 'Scontorno e backup',
                sent: 'Le foto dei tuoi capi, senza dati di posizione. Se l’analisi con IA è attiva, analizziamo anche quelle che aggiungi.',
                destination:
                    'Al tuo account, sui nostri server presso Google Firebase. Se è disattivato, le foto restano su questo telefono.',
            },
        },
        consent: {
            title: 'Cosa viene inviato e dove',
            sentLabel: 'Cosa viene inviato',
            destinationLabel: 'Dove va',
            message: 'Nulla va all’IA o ai servizi foto senza il tuo permesso.',
            withdrawal:
                'Disattivando un servizio gli invii si fermano; ciò che è già salvato resta finché non lo elimini.',
            sync: 'In ogni caso, capi, outfit e viaggi vengono salvati nel tuo account, senza foto.',
            allow: 'Consenti',
            allowBoth: 'Consenti entrambi',
        },
        consentNotice: {
            aiConsent: 'Serve l’analisi con IA, che è disattivata.',
            photoConsent: 'Servono i servizi foto, che sono disattivati.',
            both: 'Servono l’analisi con IA e i servizi foto, che sono disattivati.',
            action: 'Vedi',
        },
        export: {
            title: 'Esporta i miei dati',
            subtitle: 'I tuoi dati e le tue foto, in un file ZIP',
            writing: 'Stiamo raccogliendo dati e foto. Tieni aperta Lapel.',
            complete: 'L’esportazione è pronta, con tutte le tue foto.',
            missingPhotos_one:
                'Manca {{count}} foto. È solo su un altro telefono o non è stato possibile scaricarla.',
            missingPhotos_other:
                'Mancano {{count}} foto. Sono solo su un altro telefono o non è stato possibile scaricarle.',
            missingNotes:
                'Non è stato possibile scaricare le note di stile, quindi potrebbe mancarne qualcuna.',
            share: 'Salva o condividi',
        },
        legal: {
            terms: 'Termini d’uso',
            privacyPolicy: 'Privacy',
            agreement: 'Continuando, accetti i termini d’uso.',
        },
        about: {
            title: 'Informazioni su Lapel',
            version: 'Versione {{version}}',
            data: 'Dati',
            models: 'Analisi delle foto',
            design: 'Caratteri e icone',
        },
        deletion: {
            title: 'Elimina account',
            headline: 'L’operazione è irreversibile',
            message: 'Eliminando {{email}} rimuovi dai nostri server e da tutti i tuoi telefoni:',
            wardrobe: 'Il tuo armadio e le sue foto',
            history: 'I tuoi outfit, viaggi e bucati',
            profile: 'Il tuo stile, il piano e l’accesso',
            subscription: 'L’abbonamento non viene annullato. Annullalo nel tuo app store.',
            submit: 'Elimina il mio account',
            question: 'Eliminare l’account per sempre?',
            confirm: 'Elimina per sempre',
        },
    },
});
