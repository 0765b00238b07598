import { defineCatalogue } from '../../i18n/catalogue';

export const notificationsCatalogue = defineCatalogue({
    en: {
        title: 'Notifications',
        channelName: 'Reminders',
        bellUnread_one: 'Notifications, {{count}} unread',
        bellUnread_other: 'Notifications, {{count}} unread',
        unread: 'New',
        markAllRead: 'Mark all as read',
        empty: {
            title: 'You’re all caught up',
            message: 'When a wash is done or a trip is coming up, you’ll hear about it here.',
            action: 'Back to Home',
        },
    },
    fr: {
        title: 'Notifications',
        channelName: 'Rappels',
        bellUnread_one: 'Notifications, {{count}} non lue',
        bellUnread_other: 'Notifications, {{count}} non lues',
        unread: 'Nouveau',
        markAllRead: 'Tout marquer comme lu',
        empty: {
            title: 'Rien de nouveau',
            message: 'Lessive terminée, voyage qui approche\u00a0: tout s’affichera ici.',
            action: 'Retour à l’accueil',
        },
    },
    es: {
        title: 'Notificaciones',
        channelName: 'Recordatorios',
        bellUnread_one: 'Notificaciones, {{count}} sin leer',
        bellUnread_other: 'Notificaciones, {{count}} sin leer',
        unread: 'Nueva',
        markAllRead: 'Marcar todo como leído',
        empty: {
            title: 'Estás al día',
            message: 'Cuando termine un lavado o se acerque un viaje, lo verás aquí.',
            action: 'Volver al inicio',
        },
    },
    de: {
        title: 'Mitteilungen',
        channelName: 'Erinnerungen',
        bellUnread_one: 'Mitteilungen, {{count}} ungelesen',
        bellUnread_other: 'Mitteilungen, {{count}} ungelesen',
        unread: 'Neu',
        markAllRead: 'Alle als gelesen markieren',
        empty: {
            title: 'Alles erledigt',
            message: 'Wenn eine Wäsche fertig ist oder eine Reise ansteht, erfährst du es hier.',
            action: 'Zur Startseite',
        },
    },
    it: {
        title: 'Notifiche',
        channelName: 'Promemoria',
        bellUnread_one: 'Notifiche, {{count}} non letta',
        bellUnread_other: 'Notifiche, {{count}} non lette',
        unread: 'Nuova',
        markAllRead: 'Segna tutte come lette',
        empty: {
            title: 'Nessuna novità',
            message: 'Quando un lavaggio finisce o un viaggio si avvicina, lo trovi qui.',
            action: 'Torna alla Home',
        },
    },
});
