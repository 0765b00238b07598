import type { Language } from '../../core/language';

/**
 * Common words that are neither corrected to a term that they resemble ("flight" for "fight") nor
 * read as English ("red" is a network in Spanish). Folded, and separated by white space.
 */
export const ORDINARY_WORDS: Record<Language, string> = {
    en: `
        addition backing banana banking bare barking barrel bass batter beside bets better blues
        boost boxes branch breach bridge brief bunch bush butter buying came camps card cast cats
        celebrated checks chicks chin choke chopper chorus coal convert cord cost creation disc
        diving dresser drink fight fights fling flowers flowing freezer hood insulted kick launch
        lights line logs longing manage marker mental moves mule officer outsider overall paid
        paints part partly plan planet planted plants plate plates played poll postpone practiced
        preach professionally proposed puff pump pure pursue replaced robber ruining rumbling runner
        scandal scar scares scars seat seats shipping shit shots simple single skin slack slides
        slipping sobbing sort sorts spot spots stain stealing steering stick stocking stocks strip
        stripped sued sung swearing sweet sweeter sweets tail taps tasty tell tender thus tick toast
        tracks trial trunk violent weeds weighs weight weights wondering`,
    fr: `
        annoncee annoncer annuels argent attend attendus barre beaute blues bombe bras bronze brosse
        but cap cause champagne chin cirque classer classes coat comte concret cour court courts
        creation cree decidee dense detenu detenue detenues detenus distinguer dont durees ecoule
        entrepris faut femme fermee fermer forme formes formules fort forte gastronomie geants guide
        guides imposable imprimer informe interdire jeunes jones latine lecture line marcher mari
        marin martin martine medecine moitie montage montagnards moules naturel negliger notation
        office or page parties pendant pilotes preferer propos proposee proposer pu pub rayon
        reception remplacer remporte renard report reporter repose roue roues sage sain scandale
        scandales sentir signe signee signes soigner sorte sorti soupe spot stable tan temoins tons
        unes unites vastes verite verres vertus violent vision volet`,
    es: `
        abrio acerco american arreglare artes baila barrio bola bolas bolos bombas botones busque
        caida caido calidad callar camion cargos carol carter case caza cazador cazas cerrando
        cerrar cien ciento cierra come comere comido comoda copa copias corre cosita costar crea
        creacion cuadras cuadro cuerno cuerpo cumpli cumplo cuna curar date descansa elefante
        entramos falsas forma frasco fritas gordon hood indio informa jueces juntar libros lios
        listas listos mala malas manzana marcado marina marion marte medidas medio medios mental
        meta millas mirada mirado musculos naturales negar nego nikki oido olivia olvidare olvidaste
        pasame pase perdonar persona pesa pesar pluma pulmon ramera rayo rebecca recado red romper
        ross sabido taco tapa tarado teneis tenias tienda tirador tirando tocando toque trae tratar
        veis velo vere vienes violar violenta volvamos vuelvo`,
    de: `
        absetzen angel anstellen arbeiter arbeitete arbeiteten arbeitslos ballett bank baue bauen
        bauer baut besetzung beute blasen boot brieftasche busen chuck dateien datenbank daumen
        decken diener dienste dient donner dreharbeiten drink drucke elefant elefanten entspann
        erschrocken esse fahr fahrer fahrst fahrstuhl fahrzeug feinde feinden festgehalten
        festgenommen festgestellt festhalten festnehmen festplatte feststellen festung fette feuern
        fisch fliehen formel freiheit frosch galactica galaxie gebe geben geheimdienst geistern
        gerecht gerucht gleiche gleicht grunde grunden handtuch heiratete heisst hiess jack jackie
        jake kate ketten klappe knall kuhe lecker leer leere leeren lege leiche leichen leine
        lichter lieder links locke marie martine master messen messer mister mogen morgan nachsehen
        nachte naturlich naturliche nubu officer pinkeln plane post reis reissen riesen ringe rucken
        sage schalt scheck schickt schickte schickten schildkrote schneiden schock schulde schulen
        schuler seid seien seife selber shit sicherheitsdienst spiele spielt stadte steige steigen
        taschen taschentuch tee tote transport traue turen turnier unterricht unterrichtet verbergen
        verdienst vergass vergisst verheiratet verschieben verschonen versprechen verstand vertrag
        vornamen war warnen warner warst wart wegen weis weise weisen weisst wenige wessen west
        westen wissen wollen wollte wundern wurmer zusammenarbeit zusammenarbeiten`,
    it: `
        affar affare agnello allen anelli annullare banche banco bara bombe boyd cade calci calo
        campana cancellare cane cantiere capelli capello cassa cause cenere cento centri cercata
        certa chiedo chiudo cina collezione collina compagna concetto contro correte corriere corsia
        crea creata creazione curare date dico distante divino dottor durata durato elefante fine
        foro freddie freddy galla gallo griglia inviato laura lavori leggerlo locali magia mangiate
        medica medici medio merlino miglia mostri mostro muso negozio notare note noto olivia piazza
        pollo posa post prato provano quadra quadro rilassarti rimandare riposa riposi ross sacchi
        salone saltare salva salvi scandalo scarpa scuole setta so sola spalla sposta spot sylvia
        taco tocchi tortura trasferita tutta uffici vede vedi vere veri vialetto vola volere volgare
        voltare`,
};
