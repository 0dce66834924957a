//! Function words, and the few noun classes that show where a task starts.

use crate::extraction::text::phrase_set;

phrase_set!(
    pub DETERMINERS = "the|a|an|my|our|your|his|her|their|some|these|those|this|that|all|both,
    another|any|each"
);

phrase_set!(
    pub PREPOSITIONS = "to|for|at|on|in|by|of|with|from|about|into|onto|over|under|after|before,
    until|through|around|near|during|without|between|via|re|regarding|as|per|than|towards|against,
    behind"
);

phrase_set!(pub RETRACTIONS = "no wait|sorry|actually, scratch|scrap that");

phrase_set!(pub PARTICLES = "up|out|off|back|down|away");

phrase_set!(
    pub SUBJECT_PRONOUNS = "i|i'm|i've|i'll|i'd|we|we're|we've|we'll|you|you're|he|he's|he'll|she,
    she's|she'll|they|they're|they've|they'll|it|it's|its|it'll|that's|there|there's"
);

phrase_set!(
    pub OBJECT_PRONOUNS = "me|us|him|her|them|it|everyone|everybody|everything|someone|something,
    myself"
);

phrase_set!(
    pub AUXILIARIES = "is|are|was|were|am|been|has|had|will|would|can|could|should|must|might,
    shall|does|did|isn't|aren't|wasn't|hasn't|haven't|won't|can't|cannot|couldn't|don't|doesn't,
    didn't|not|never"
);

phrase_set!(
    /// Words after which a clause belongs to the one before it.
    pub SUBORDINATORS = "that|because|cause|cos|coz|cuz|since|if|whether|when|whenever|while,
    unless|once|what|which|who|where|why|how|although|though|otherwise|or|before|after|until"
);

phrase_set!(
    /// Conjunctions, hesitations and other words that can follow any complete phrase.
    pub DISCOURSE_WORDS = "and|but|so|then|also|plus|please|um|uh|er|erm|hmm|oh|ok|okay|yeah|no,
    nope|sorry|actually|wait|well|right|anyway|thanks|thank|instead|too|sharp|exactly|maybe,
    probably|just|really|like|again|urgent|urgently|asap|important|high|medium|low|top|need|gotta,
    alarm|reminder|rather|scratch|called|labeled|labelled|named|titled|if|alright|lastly|finally"
);

phrase_set!(
    pub TIME_WORDS = "today|tomorrow|tonight|morning|afternoon|evening|night|noon|midnight|next,
    every|daily|everyday|weekdays|weekends|monday|tuesday|wednesday|thursday|friday|saturday,
    sunday|mon|tue|tues|wed|thu|thur|thurs|fri|sat|january|february|september|october|november,
    december"
);

phrase_set!(
    /// Common objects of "call" and "text" that take no determiner or capital.
    pub PEOPLE = "mom|mum|mommy|mummy|mother|dad|daddy|father|grandma|grandpa|granny|gran|grandad,
    granddad|nan|nana|aunt|auntie|uncle|dr|doctor|mr|mrs|ms|mom's|mum's|dad's|grandma's|gran's"
);

phrase_set!(
    /// Nouns that are a task on their own when a date or time follows.
    pub EVENT_NOUNS = "appointment|appt|meeting|dentist|doctor|doctors|doctor's|gp|vet|physio,
    optician|haircut|interview|lunch|dinner|breakfast|brunch|drinks|party|birthday|wedding,
    anniversary|funeral|flight|class|lesson|lecture|exam|gym|yoga|pilates|practice|training,
    rehearsal|concert|game|match|standup|stand-up|deadline|due|checkup|check-up|therapy|massage,
    conference|presentation|pickup|delivery|football|soccer|tennis|swimming|church|recital,
    viewing|inspection|session|webinar|workshop|mot|event,
    graduation|reunion|ceremony|seminar|vacation|holiday|trip|festival|picnic|golf"
);
