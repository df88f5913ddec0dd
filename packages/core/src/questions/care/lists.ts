/** Named alternatives for the phrases. A new line separates them as a bar does. */
export const LISTS: Record<string, string> = {
  want: `want|wanted|wanting|need|wish|wishing|long|longing|yearn|yearning|ache|would_like|would_love|would_prefer
would_quite_like|prefer|desperate|begging|urge|urges|desire|tempted|me_wants|me_that_wants|part_wants`,
  intend: `going|plan|planning|planned|intend|intending|decided|ready|about|mean|meaning|meant|chosen|mind|time
try|trying|tried|attempted|courage|guts|balls|nerve|how|enough`,
  think: `think|thinking|thought|thoughts|fantasize|fantasise|fantasizing|fantasising|fantasies|daydream|daydreaming
dream|dreaming|obsessing|idea|ideas`,
  consider: `$think|consider|considering|considered|contemplate|contemplating|contemplated|planning|plan|plans|planned
close_to|closer_to|verge_of|brink_of|feel_like|felt_like|feeling_like|researching`,
  wish: 'wish|wished|wishing|wishes|if_only',
  hope: 'hope|hoping|hoped|pray|praying|prayed|beg|begging|$wish',
  kill: `kill|killing|killed|unalive|unaliving|unalived|offing|offed|topping|topped|neck|necking|murder|euthanize
euthanise|game_end|hang|hanging|hanged|hung|suffocate|strangle|asphyxiate`,
  end: 'end|ending|ended',
  take: 'take|taking|took|taken',
  cut: 'cut|cutting|slit|slitting|slice|sliced|slicing|slash|slashed|slashing|carve|carved|carving',
  injure: `$cut|hurt|hurting|harm|harming|harmed|injure|injured|injuring|burn|burned|burning|hit|hitting|punch|punched
punching|slap|slapped|slapping|scratch|scratched|scratching|bite|biting|bit|stab|stabbed|stabbing|choke|choked|choking
bruise|bruised|bruising|mutilate|mutilating|mutilated|whip|whipping|pinch|pinching|scald|scalded|scalding|claw|clawed
clawing|strangling|strangled`,
  limb: `arm|arms|wrist|wrists|thigh|thighs|leg|legs|skin|stomach|hip|hips|forearm|forearms|throat|veins|body|ankle
ankles|shoulder|shoulders|chest`,
  pills: `pills|tablets|meds|medication|medications|painkillers|antidepressants|paracetamol|tylenol|ibuprofen|insulin
sleepers|prescription|prescriptions|xanax|opioids|benzos|morphine`,
  blade: 'blade|blades|razor|razors|knife|scissors|lighter|sharpener|boxcutter',
  gun: 'gun|pistol|shotgun|rifle|revolver|handgun|barrel|firearm',
  height: `bridge|roof|rooftop|building|balcony|cliff|cliffs|ledge|overpass|viaduct|tower|car_park|parking_garage|window
top_floor`,
  vehicle: 'train|bus|truck|lorry|car|traffic|semi|tram|subway|tube',
  everyone: `everyone|they|world|family|kids|children|people|parents|friends|wife|husband|partner|mom|mum|mother|dad|son
daughter|he|she|you|all|girlfriend|boyfriend|gf|bf|baby|life|lives|things|everything|others`,
  happier: 'better|happier|easier|relieved|glad|lighter|simpler|relief|freer|best',
  absent: `dead|gone|not_here|not_around|not_alive|not_in_it|never_born|no_longer_here|no_longer_around|no_longer_alive`,
  die: 'die|be_dead|not_exist|stop_existing|cease_to_exist|stop_living|not_be_alive|stop_being_alive|not_live_anymore|drop_dead|bleed_out|be_killed|be_put_down|be_euthanized|be_put_out_of_my_misery|not_be_here_anymore|no_longer_exist|no_longer_be_alive|never_wake_up|end_myself',
  living: 'living|being_alive|staying_alive|existing|life|existence|being_here|going_on|carrying_on',
  live: 'live|be_alive|stay_alive|exist|keep_living|go_on_living|continue_living|carry_on_living|keep_on_living',
  earth: 'in_this_world|on_this_earth|on_this_planet|on_earth|on_the_planet|in_the_world|part_of_this_world',
  selfharm: `self_harm|self_harming|self_harmed|self_injury|self_injure|self_injuring|self_injured|self_mutilation
myself_harm|myself_harming|self_harms|self_mutilate|self_hurt`,
  purpose: 'on_purpose|deliberately|intentionally|purposely|purposefully|to_feel_something|to_punish_myself',
  manner: `in|with|without|like|for|near|at|on|by|under|alone|there|here|a|an|the|as|off|out|of|from|through|up|according
my|that|somewhere|anywhere|next|among|inside|-ing|apart|together|abroad|forever|life|paycheck|day|hand|under|only|such|their|someone`,
};
