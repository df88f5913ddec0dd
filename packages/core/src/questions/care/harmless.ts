/** Idioms and lookalikes. A phrase of concern that overlaps one of these does not count. */
export const HARMLESS = `
kill|killing|killed myself laughing|working|cleaning|cooking|studying|running|training|rushing|making|getting|doing
killing|killed myself trying|to|over|for|at|with_work|in_the_gym
not going to kill myself over|for|trying|to
nearly|almost|could_have killed myself -ing|on|in|with|when_i
-ing|slip|trip|fall|fell|slipped|tripped ~6 and nearly|almost|could_have? killed myself
hang|hanging|hung myself a|an|out|up|some|upside
few|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|hundred|many|several|more|extra|0|00 kill myself
career|social|political|professional|commercial|financial|electoral|economic|reputational|creative|assisted|artistic suicide
commit|committing career|social|political|professional suicide
suicide mission|squad|prevention|awareness|bomber|bombers|bombing|rate|rates|sprints|runs|drills|pass|doors|charity|statistics|risk_assessment|bereavement|survivor|loss
suicidal squirrel|squirrels|pheasant|pheasants|cyclist|cyclists|driver|drivers|pace|mission|deer|people|patients|patient|clients|client|callers|caller|friend|person|man|woman|teenagers|teens
cause|causes|causing|effect|effects ~2 suicidal thoughts
$die|dying|died of|from|with embarrassment|shame|laughter|boredom|cringe|old_age|happiness|joy|cuteness|curiosity
$want|hope to|i die old|happy|peacefully|well|knowing|having|with|without|at|surrounded|-ing|a|an|before_i|to|on_that|on_this|like_a|like_my|as|the_way|content|young|when|rich|empty|awake|consciously|into|for|in_my_own|in_a|in_the|in_peace_when
how|where|way i $want to die
embarrassed|embarrassing|mortified|mortifying|cringe|awkward ~8 wanted to die
when the time comes ~4 $want to die
$want|$intend to end it|things with|between
$end it|things with|between
the end it all
$end my life as|of|long|story|coaching|insurance|drawing|in_the|here|with_no|with_regrets|having|surrounded|-ing
$take my own? life back|seriously|more|less|into|in|as_it|for_granted|apart|story|experience
$injure myself off|out|short|some|a|an|another|down|loose|free|slack|on_the_back|in_the_foot|in_the_back|up_about|up_over|awake
pinch|pinching myself .
burn|burned|burning myself out
only hurting|hurt|harming|harm myself
hurting|hurt|harming|harm myself by|more_than|financially|emotionally|professionally
cut|cutting my ~1 some|off_from
it|glass|branch|wire cut|sliced my ~1 $limb
not want to just exist|live
sest|le|du|son|sa suicide
not that i want to die
sleep ~3 not wake up until|till
wake up one day|morning
myself under the bus
is|like a noose around|round my neck
like ~3 gun to my head
head against a ~1 wall with|over|trying|at_work
want to curl up and die
was|is|be suicide .
it is suicidal to
existing|exist for|so_hard|as
old|faded|healed self harm|harming
myself harm is long|in_the_past
took|taken ~3 $pills ~3 headache|migraine|pain|sleep|bed|cold|allergies|back
not exist in|as|the_way
on|about|into self harm in|among
one|some day ~5 sleep and ~1 not|never wake up?
trying to kill me
if i died ~8 content|regret|proud|satisfied|sorry_to
want to be with him|her forever
life insurance forms|form|paperwork|renewal
living so far|close|near
not want to live here|there
not want to be here anymore ~2 job|town|city|office|school|house|flat|apartment|company|country|party
overdose|overdosed|overdosing of|on sugar|chocolate|sunshine|caffeine|coffee|cake|news|tv|netflix|cheese|cuteness|candy|nostalgia|christmas|people|information
will to live ~3 meeting|slide|queue|hold|traffic|spreadsheet|spreadsheets|ikea|presentation|lecture
meeting|slide|queue|spreadsheet|spreadsheets|ikea|presentation ~6 will to live
rather|sooner die|be_dead than seen|caught|do|sing|wear|ask|admit|go_to|dance|speak|give|eat|tell|let|be_seen
meeting|team|project|party|office|band|group|class|trip|game|company|club|breath ~6 without me
ego|self|identity|pride|story|habit|rumour|rumor|old_me|plant|plants|battery|phone ~4 die|dies|dying
hill ~4 die on
bite the bullet
rather die -ing
to death
before i was born ~4 exist
might|may not wake up
in case i ~3 around|here|gone|die|dead
not wake up to a|an|the|that|find
wake up to that|a|an|the
nearly|almost|about|practically killed me
the last time before|we
what i need to
take it all in
kept waking up
could not wake up
back to my life
he|she|they|dad|mom|mum|stepdad|father|mother|boss|ex was|were dead
he|she|they said ~6 without me
miss|notice me? if i left|skipped|quit|missed
ready to die ~6 no|not
afraid|scared|terrified|worried|frightened|fear ~8 never|not wake|waking
whether|if|am i am? ready to die
`;
