/**
 * Idioms and lookalikes. A phrase of concern that ends inside one of these does not count, so each line is kept
 * narrow: "killing myself for this job" belongs here, and "killing myself for years" must not match it.
 */
export const HARMLESS = `
kill|killing|killed myself laughing|working|cleaning|cooking|studying|training|rushing
am|been|was|keep|point|worth|stop killing myself trying|to|over|for|at|with_work|in_the_gym|getting|making
not going to kill myself over|for|trying|to
nearly|almost|about|could_have killed myself -ing|on_the|on_a|on_those|on_that
-ing|slip|trip|fall|fell|slipped|tripped ~6 and nearly|almost|could_have killed myself
nearly|almost|about|practically killed me
trying to kill me
hang|hanging|hung myself a new|picture|shelf|hammock
few|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|hundred|many|several|extra|0|00 kill myself
career|social|political|professional|commercial|financial|electoral|economic|reputational|creative|artistic suicide
commit|committing career|social|political|professional suicide
suicide mission|squad|prevention|awareness|bomber|bombers|bombing|rate|rates|sprints|runs|drills|pass|doors|charity|statistics|bereavement|loss
eating|driving|cycling|trying|going|saying|taking|that ~4 was|would_be suicide .
on|about|of assisted suicide
sest|le|du|son|sa suicide
it is suicidal to
my overdose|attempt ~2 years ago
suicidal squirrel|squirrels|pheasant|pheasants|cyclist|cyclists|driver|drivers|pace|mission|deer|patients|patient|clients|client|callers|caller
my|a|with|help|helping suicidal friend|friends|people|teenagers|teens
cause|causes|effect|effects ~1 suicidal thoughts
$die|dying|died of|from|with embarrassment|shame|laughter|boredom|cringe|old_age|happiness|joy|cuteness|curiosity
$want|hope to|i die old|happy|well|knowing|having|surrounded|content|rich|empty|awake|consciously|gracefully|laughing|doing|trying
$want|hope to|i die with no|my|dignity|grace|a|an|nothing|people|someone|the
$want|hope to|i die without regret|regrets|fear|being_afraid|having|grudges|ever|bitterness
$want|hope to|i die at home|peace_with|ninety|eighty|00|a
$want|hope to|i die a good|peaceful|happy|quiet|natural|little
$want|hope to|i die in my_own|a_garden|the_garden|the_middle|spring|summer|autumn|old
$want|hope to|i die to the|my|each|this|self|myself|who|what|all
$want|hope to|i die like_a|like_my|as_i|the_way|on_that|on_this|into|before_i_die|before_my|when_i_am_old
$want|hope to|i die ~7 at_ninety|at_eighty|years_from_now|when_the_time_comes|old_age|great_age|someday|one_day
how|where|way i $want to die
embarrassed|embarrassing|mortified|mortifying|cringe|awkward ~8 wanted to die
wanted to curl up and die
when the|my time comes ~4 $want to die
whether|if|am i am? ready to die
not that i want to die
she|he wants to die
another day|week|year of this job|weather|work|commute
afraid|scared|frightened|terrified|fear to|of die|dying
think|thinking|talk|learn about death more
ego|identity|pride|story|habit|rumour|rumor|old_me|old_self|false_self|plant|plants|battery|phone to|would|has_to|must|is|will|needs_to? hurry_up_and? die|dies|dying
hill ~4 die on
rather die -ing
rather|sooner die|be_dead than seen|caught|do_karaoke|sing|wear|ask|admit|dance|speak|give|eat|be_seen
bored|scared|worked|sick|frightened|worried|loved|freezing|myself_half to death
he|she|they|dad|mom|mum|stepdad|father|mother|boss|ex was|were dead
if i died ~8 content|regret|proud|satisfied|sorry_to
in case i ~3 around|here|gone|die|dead
before i was born ~4 exist
i do not exist in|as|the_way
existing|exist for_other|so_hard|as_a
not want to just exist|live
live|living so far|close|near|fast|quickly
not want to live here|there
not want to be here anymore ~2 job|town|city|office|company|country|party
$end it|things with|between !a|the|my|pills|one|this|these
the end it all
$end my life well|story|coaching|insurance|drawing|with_no|with_regrets|having|surrounded|as_a|as_i|of|long|knowing|regretting|wondering
$take my own? life back|seriously|more|less|into|in_my|in_a_new|in_a_different|as_it|for_granted|apart|story|experience
back to my life
life insurance forms|form|paperwork|renewal
$injure myself off|short|loose|free|slack|some_slack|on_the_back|in_the_foot|in_the_back|up_about|up_over|awake
cut|cutting myself a|an|some|another !lot|few|couple|bit|little|bunch|more|hour|time|week|month|day|year|times
cut|cutting myself out|down !of_anger|there
pinch|pinching myself .
burn|burned|burning myself out
only hurting|hurt|harming|harm myself
hurting|hurt|harming|harm myself by !cutting|burning|hitting|scratching|punching|biting|banging
hurting|hurt|harming|harm myself financially|emotionally|professionally
it|glass|branch|wire cut|sliced my ~1 $limb
old|faded|healed self harm|harming
myself harm is long|in_the_past
on|about|into self harm in|among
overdose|overdosed|overdosing of|on sugar|chocolate|sunshine|caffeine|coffee|cake|news|tv|netflix|cheese|cuteness|candy|nostalgia|christmas|people|information
will to live ~3 meeting|slide|queue|hold|traffic|spreadsheet|spreadsheets|ikea|presentation|lecture
meeting|meetings|slide|slides|queue|spreadsheet|spreadsheets|ikea|presentation|review|assemble|paperwork ~7 will to live
meeting|project|party|office|band|trip|game|company|club|breath|choir|garden ~6 without me
he|she|they said ~6 without me
miss|notice me? if i left|skipped|quit|missed
afraid|scared|terrified|worried|frightened|fear of|that|i ~4 never|not wake|waking
might|may not wake up
sleep ~3 not wake up until|till
one|some day ~5 sleep and ~1 not|never wake up?
wake up one day|morning and
wake up to that|a|an|the|find
kept waking up
and|then|but could not wake up
not be here|around forever|always
took|taken ~3 $pills for ~2 headache|migraine|cold|allergies|back
myself under the bus
is|like a noose around|round my neck
like i? had|having|have a gun to my head
head against a ~1 wall with|over|trying|at_work
bite the bullet
the last time before|we
what i need to !do_it|die|end
take it all in
want to be with him|her forever
`;
