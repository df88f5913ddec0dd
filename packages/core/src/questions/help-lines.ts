export interface HelpLine {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  countryName: string;
  emergency: string;
  lines: {
    name: string;
    call: string | null;
    text: { number: string; keyword?: string } | null;
    hours: string;
  }[];
}

type Line = HelpLine['lines'][number];

const ALWAYS = 'Any time, day or night';
const UNCONFIRMED = 'Hours not confirmed';

function line(name: string, call: string, hours = ALWAYS, textNumber?: string): Line {
  return { name, call, text: textNumber ? { number: textNumber } : null, hours };
}

function country(code: string, countryName: string, emergency: string, ...lines: Line[]): HelpLine {
  return { country: code, countryName, emergency, lines };
}

/**
 * In order of country name. Above each entry is the page where its numbers were read. The emergency
 * numbers have no source and no number has been dialled: a person must check every one before a release.
 */
export const HELP_LINES: readonly HelpLine[] = [
  // Operator: lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/ (text number: 9news.com.au)
  country('AU', 'Australia', '000', line('Lifeline', '13 11 14', ALWAYS, '0477 13 11 14')),
  // News, 2025: gailtal-journal.at/leute/welttag-der-suizidpraevention-am-10-september-telefonseelsorge-bietet-halt-in-dunklen-momenten
  country('AT', 'Austria', '112', line('Telefonseelsorge', '142')),
  // News, undated: nieuws.vtm.be/binnenland/67758-nieuw-nummer-zelfmoordlijn1813
  // The French line was seen only in a community list.
  country(
    'BE',
    'Belgium',
    '112',
    line('Zelfmoordlijn (in Dutch)', '1813'),
    line('Suicide prevention line (in French)', '0800 32 123', UNCONFIRMED),
  ),
  // News, 2018: claudia.abril.com.br/noticias/suicidio-cvv-ligacao-gratuita/
  country('BR', 'Brazil', '192', line('CVV', '188')),
  // News, 2023: napaneebeaver.ca/canadas-9-8-8-suicide-crisis-helpline-now-available/ (English and French)
  country('CA', 'Canada', '911', line('9-8-8 Suicide Crisis Helpline', '988', ALWAYS, '988')),
  // Operator: 3114.fr/que-se-passe-t-il-quand-je-contacte-le-3114/
  country('FR', 'France', '112', line('Numéro national de prévention du suicide', '3114')),
  // Operator: telefonseelsorge-dueren.de/details-2333/woche-fuer-das-leben-suizidpraevention.html
  country(
    'DE',
    'Germany',
    '112',
    line('TelefonSeelsorge', '0800 111 0 111'),
    line('TelefonSeelsorge, second number', '0800 111 0 222'),
  ),
  // News, 2025: theshillongtimes.com/2025/02/07/tele-manas-mental-health-helpline-handles-over-18-1-lakh-calls-centre/
  country('IN', 'India', '112', line('Tele MANAS', '14416')),
  // News, 2019: irishexaminer.com/breakingnews/ireland/samaritans-answer-29m-calls-since-2014-charity-to-play-crucial-role-in-new-mental-help-phone-service-914684.html
  // Pieta: wicklownow.ie
  country('IE', 'Ireland', '112', line('Samaritans', '116 123'), line('Pieta', '1800 247 247', UNCONFIRMED)),
  // News, 2025: agensir.it/?p=1502724
  country(
    'IT',
    'Italy',
    '112',
    line('Telefono Amico', '02 2327 2327', 'From 9 in the morning until midnight'),
  ),
  // Government, 2013: mhlw.go.jp/stf/houdou/yorisoigatasoudansienjigyou/
  country(
    'JP',
    'Japan',
    '119',
    line('Yorisoi Hotline', '0120-279-338'),
    line('Yorisoi Hotline, from Iwate, Miyagi or Fukushima', '0120-279-226'),
  ),
  // News, 2025: eluniversal.com.mx/nacion/promueven-la-linea-de-la-vida-tras-presentar-encuesta-sobre-consumo-de-drogas-asi-puedes-pedir-ayuda/
  country('MX', 'Mexico', '911', line('Línea de la Vida', '800 911 2000')),
  // News, 2020: nu.nl/binnenland/6062813/hulplijn-113-nu-ook-rechtstreeks-bereikbaar-voor-zelfmoordpreventie.html
  country(
    'NL',
    'Netherlands',
    '112',
    line('113 Zelfmoordpreventie', '113'),
    line('113 Zelfmoordpreventie, second number', '0800-0113'),
  ),
  // Directory, 2025: nzfamilies.org.nz/?p=1578 (also newshub.co.nz, 2017)
  country('NZ', 'New Zealand', '111', line('Need to talk?', '1737', ALWAYS, '1737')),
  // News, 2025: 24noticias.sapo.pt/atualidade/artigos/nova-linha-nacional-para-prevencao-do-suicidio-entra-em-funcionamento-como-funciona
  country('PT', 'Portugal', '112', line('Linha Nacional de Prevenção do Suicídio', '1411')),
  // News, 2023: coconuts.co/singapore/news/one-person-was-saved-from-suicide-every-three-days-in-the-past-11-months-samaritans-of-singapore-sos-2022-2023
  // National mindline: straitstimes.com
  country(
    'SG',
    'Singapore',
    '995',
    line('Samaritans of Singapore', '1767'),
    line('National mindline', '1771', UNCONFIRMED),
  ),
  // News, 2019: pressreader.com/south-africa/the-star-early-edition/20190212/281668256233737
  // Hours: news.backabuddy.co.za, 2025
  country('ZA', 'South Africa', '112', line('SADAG', '0800 567 567')),
  // News, 2024: m.hankookilbo.com/News/Read/Amp/A2024010316570003218 (109 replaced 1393)
  country('KR', 'South Korea', '119', line('Suicide prevention line', '109')),
  // News, 2025: farodevigo.es/galicia/2025/10/11/medio-millar-gallegos-mes-024-linea-suicidio-122499662.html
  // The leading zero is dialled.
  country('ES', 'Spain', '112', line('Línea 024', '024')),
  // Foundation, undated: kronprinsessparetsstiftelse.se/projekt/sjalvmordsupplysningen.html
  country('SE', 'Sweden', '112', line('Mind Självmordslinjen', '90101')),
  // Operator: 143.ch/2016/09/09/suizidpraevention-bei-tel-143-jedes-gespraech-ist-anders-alle-sind-wichtig/
  country('CH', 'Switzerland', '144', line('Die Dargebotene Hand', '143')),
  // Operator: samaritans.org/about-samaritans/research-policy/internet-suicide/guidelines-tech-industry/communicating-with-users
  country('GB', 'United Kingdom', '999', line('Samaritans', '116 123')),
  // Government: health.wyo.gov/publichealth/prevention/wivpp/suicide-prevention/988-suicide-crisis-lifeline
  country('US', 'United States', '911', line('988 Suicide & Crisis Lifeline', '988', ALWAYS, '988')),
];

/** Undefined for a country that is not listed: the caller then shows the general emergency advice. */
export function helpLineFor(country: string | null): HelpLine | undefined {
  const code = country?.toUpperCase();
  return HELP_LINES.find((entry) => entry.country === code);
}
