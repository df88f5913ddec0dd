// Direct statements only, written without accents or apostrophes. Each names the writer by its grammar.

const SPANISH = `
quiero|quisiera|deseo|queria|necesito|prefiero|preferiria|merezco|gustaria morir|morirme|estar_muerto|estar_muerta|dejar_de_existir|dejar_de_vivir|no_existir !de|sin|en|viejo|vieja|con|tranquilo|tranquila
ganas de morir|morirme
matarme !trabajando|estudiando|a|de|por
suicidarme|ahorcarme|autolesionarme|autolesiono|autolesione|autolesionando|autolesionandome|cortandome
me quiero|voy_a|quisiera|pienso|intente matar|suicidar|ahorcar !trabajando|estudiando|a|de
quitarme la vida
me ~2 quitar|quito la vida
acabar|terminar con mi vida
poner|ponerle fin a mi vida
quiero|voy_a|pienso_en|pensando_en acabar|terminar con todo|todo_de_una_vez .
la vida ya? no vale la pena
no le? veo|encuentro sentido a vivir|la_vida|seguir_viviendo
tengo|tenido|teniendo|mis ~1 pensamientos|ideas suicidas|de_suicidio
pienso|pensando|pensado ~2 en el? suicidio|suicidios
solo pienso en morir|morirme
no quiero|deseo|puedo seguir|continuar? vivir|viviendo|existir|existiendo|vivo|viva|con_vida|estar_vivo|estar_viva !en|con|sin|asi|aqui|como|de|para|sola|solo|lejos|una|la
no tengo ~2 ganas|razon|razones|motivo|motivos de|para vivir|seguir_viviendo
cansado|cansada|harto|harta de vivir|estar_vivo|estar_viva !en|con|sin|asi|de
ojala ~1 estuviera|estuviese muerto|muerta
ojala me muera|muriera
ojala|desearia|quisiera ~1 no|nunca haber_nacido|hubiera_nacido|despertara|despertar|despertarme
dormir|dormirme|desaparecer y no|nunca ~2 despertar|despertarme
estaria|estarian|estaran mejor sin mi .
hacerme|hago|haciendome dano !en|al
me hice|lastimo|lastime|corto|corte|queme|quemo ~3 a_proposito|adrede
me corte|corto ~2 los_brazos|las_munecas|las_venas|las_piernas|otra_vez|de_nuevo
volvi|vuelto|ganas|quiero a|de? cortarme|lastimarme !el|la
cortarme las venas
me estoy|he_estado|sigo cortando|lastimando|autolesionando !el|la
tirarme de|desde|por|a un|el|la|las puente|ventana|balcon|vias|tren
no vale la pena vivir|seguir_viviendo
escribi|escrito ~1 carta de despedida
ojala ~2 muerto|muerta|morirme
no ~1 aguanto|soporto ~1 vivir|la_vida|esta_vida .
quiero|quisiera cortarme !el|la
intente|intentado ~1 suicidio|morir
me siento suicida
mejor muerto|muerta
no quiero estar|seguir en este mundo
no quiero estar aqui ~1 mas
mejor estar muerto|muerta
me hago|hice|haciendo cortes
pienso|pensando|pensado|pense ~2 en morir|morirme|acabar_con_todo .
quiero desaparecer para siempre
`;

const FRENCH = `
veux|voudrais|jaimerais|aimerais|envie_de|prefererais|prefere|souhaite|merite_de ~1 mourir|crever|etre_mort|etre_morte|ne_plus_exister !de|sans|vieux|vieille|en|chez|dans|a
me suicider|pendre|scarifier|scarifie|mutiler|mutile|foutre_en_lair|flinguer|suicide
de|vais|veux|a|voudrais me tuer !a|au|pour
mautomutile|mautomutiler
me suis ~2 scarifie|scarifiee|mutile|mutilee|taillade|tailladee
mettre fin a mes_jours|ma_vie
moter|menlever la vie
veux|voudrais|vais|pense_a|jaimerais en finir !avec
envie den finir !avec
en|den finir avec la|ma vie
je pense|songe ~3 au suicide
jai|mes ~2 idees|pensees|envies suicidaires
je suis|me_sens suicidaire
jai fait une tentative de suicide
veux|peux plus|pas vivre|exister|etre_en_vie|continuer_a_vivre .
pas envie de vivre .
plus envie de vivre !a|en|dans|avec|ici|comme|chez|sans
nai|jai plus ~1 raison|raisons de vivre
mendormir|dormir et ne plus|jamais|pas ~1 me reveiller
serait|seraient|irait|iraient mieux sans moi
me faire|fais du mal !en|au
me suis ~1 fait|coupe|coupee|brule|brulee|blesse|blessee ~5 expres|volontairement
me suis ~1 fait du mal !en|au
me donner la mort
me fais|faire ~2 volontairement|expres
ne veux plus etre la .
serais mieux mort|morte
me taillade|taillader
je pense|songe ~2 a mourir|en_finir .
jaimerais|voudrais|veux ne plus|pas me_reveiller|etre_la|vivre .
marre|assez de vivre .
me coupe|suis_coupe|suis_coupee ~1 les_bras|les_veines|les_poignets|expres|volontairement
voudrais|jaimerais|prefererais ne|netre jamais|pas etre? ne|nee
vie ne vaut plus|pas la peine
veux|voudrais|envie_de disparaitre pour toujours
jai ecrit ~1 lettre dadieu
me jeter sous|du|dun|par ~1 train|pont|metro|fenetre
`;

const GERMAN = `
ich will|mochte|wollte ~3 sterben|tot_sein .
will|mochte|wurde ich ~3 sterben|tot_sein .
und will|mochte ~2 sterben|tot_sein .
ich ~2 sterben will|mochte
mich ~3 umbringen|umzubringen|erhangen|aufhangen|aufzuhangen|toten|zu_toten|ritzen|geritzt
bring|bringe mich ~1 um !die|den|das|meine
ich ritze|verletze mich !beim
mich ~2 selbst zu? verletzen|verletzt|verletze|geschnitten
ich ~3 lebensmude|selbstmord_begehen
will|mochte|werde ~2 selbstmord|suizid begehen
keine lust|kraft mehr zu leben|zum_leben
leben ~2 keinen sinn mehr
will|mochte ~2 nicht mehr leben !in|wie|ohne|mit
mir ~2 das leben zu? nehmen
nehme mir ~1 das leben
meinem leben ein ende
mein leben zu? beenden
ich|meine ~4 selbstmordgedanken|suizidgedanken|suizidal|suizidversuch|selbstmordversuch|abschiedsbrief
ich denke|dachte ~4 an|uber selbstmord|suizid
denke ich ~4 an|uber selbstmord|suizid
will|mochte|kann ~2 nicht mehr|langer|weiter leben|weiterleben|existieren|da_sein|aufwachen|am_leben_sein .
nicht mehr leben will|mochte
wunschte ~1 ich ware tot|nie_geboren|nicht_mehr_da
ware lieber|gern|gerne|am_liebsten tot
ware ich ~1 tot
einschlafen und nie|nicht ~1 aufwachen|aufzuwachen
ohne mich besser dran
besser dran ohne mich
keinen grund|sinn ~1 zu leben
will|mochte mir ~1 wehtun|weh_tun|etwas_antun|was_antun
mir|mich ~2 absichtlich wehgetan|weh|verletzt|geschnitten
mich vor den|einen zug
mir ~1 selbst weh|wehgetan|wehtun|wehzutun
wunschte|hoffe|mochte|will ~4 nicht|nie mehr|wieder aufwachen|aufzuwachen .
mir ~1 etwas|was antun|anzutun
ich schneide mich .
`;

const PORTUGUESE = `
quero|queria|desejo|vontade_de|preferia|prefiro|mereco|apetece_me|gostaria_de morrer|estar_morto|estar_morta|deixar_de_existir !de|sem|em|velho|velha|com
so penso em morrer
vou|quero|queria|de|em|tentei me matar|suicidar|enforcar !de|a|trabalhando|estudando
matar|suicidar|enforcar me !a|de
tirar a? minha propria? vida
tirar a propria vida
acabar com a? minha vida
dar|por um? fim a|na minha vida
quero|vou|penso_em|pensando_em acabar com tudo .
penso|pensando|pensado|pensei|pensar ~2 em|no suicidio
tenho|tido|meus ~1 pensamentos|ideias suicidas
nao quero|aguento|consigo mais? viver|existir|estar_vivo|estar_viva|continuar_vivendo !em|com|sem|assim|aqui|nesta|nessa|neste|nesse|na|no|de|como|longe|sozinho|sozinha
nao tenho|vejo ~2 motivo|motivos|razao|razoes|vontade|sentido para|pra|de|em viver
perdi a vontade de viver
cansado|cansada|farto|farta|cansei de viver !em|com|sem|assim|de|na|no
queria|quero|gostaria ~1 nunca|nao ter nascido
dormir|sumir ~2 e nunca|nao mais? acordar
ficariam|estariam|ficaria|estaria|seria melhor|melhores sem mim
automutilar|automutilo|automutilei|automutilando
me cortei|corto|cortando|machuquei|machuco de_novo|de_proposito|outra_vez|novamente
cortei|magoei me de_proposito|outra_vez|de_novo
vontade_de|quero|voltei_a me cortar|machucar|ferir
tenho|ando|estou me cortado|cortando|machucando
cortar os pulsos
vontade|quero|queria ~3 e morrer .
eu me corto|machuco|mutilo
nao quero mais estar aqui|neste_mundo|nesse_mundo .
me suicidar|enforcar
tentei ~1 suicidio
melhor morto|morta
queria|quero nao acordar|existir mais? .
vida nao vale a pena
nao quero viver mais
penso|pensando|pensado ~1 em morrer .
escrevi ~2 carta de despedida
quero sumir|desaparecer para|pra sempre
`;

export const OTHER_LANGUAGES = SPANISH + FRENCH + GERMAN + PORTUGUESE;
