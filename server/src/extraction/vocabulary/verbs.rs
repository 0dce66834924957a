//! Verbs that open a task. A verb that is missing here is still recognized before "the" or "my".

use crate::extraction::text::phrase_set;

phrase_set!(
    /// Words that are read as a verb at the start of a clause.
    pub ACTION_VERBS = "accept|activate|add|adjust|alert|amend|analyse|analyze|answer|apologise,
    apologize|apply|approve|arrange|ask|assemble|assign|attach|attend|bake|bathe|be|begin|bleed,
    blow|boil|book|borrow|brainstorm|bring|build|buy|calculate|call|cancel|carry|catch|celebrate,
    change|charge|chase|check|choose|chop|chuck|claim|clean|clear|close|collect|come|compare,
    compile|complete|configure|confirm|congratulate|connect|consider|contact|continue|cook|create,
    cut|deal|decide|declutter|decorate|defrost|delete|deliver|deploy|descale|dig|discuss|do,
    donate|download|drive|drop|eat|edit|email|empty|enrol|enroll|enter|explain|facetime|feed,
    fetch|figure|fill|finalise|finalize|find|finish|fit|fix|fly|fold|follow|forward|freeze|gather,
    get|give|go|grab|hang|have|help|hide|hire|hoover|inform|inspect|install|investigate|invite,
    join|keep|learn|leave|lend|let|listen|load|lock|look|make|measure|meditate|meet|mend|merge,
    migrate|move|mow|notify|open|order|organise|organize|pack|pay|pick|ping|plan|practise|pray,
    preheat|prep|prepare|print|proofread|prune|publish|purchase|push|put|reach|read|rearrange,
    rebook|recharge|recycle|redo|refill|refund|register|reheat|relax|remind|remove|renew|reorder,
    repaint|repair|replace|reply|repot|reschedule|research|reserve|reset|respond|restart|restock,
    return|review|revise|rewrite|rinse|rotate|rsvp|run|save|say|scan|schedule|scrub|see|sell|send,
    set|settle|sew|share|shave|shred|sign|sort|speak|start|stop|stretch|study|submit|subscribe,
    swap|sweep|take|talk|teach|tell|text|thank|thaw|throw|tidy|tighten|transfer|translate|trim,
    try|turn|unblock|unclog|uninstall|unload|unlock|unpack|unplug|unsubscribe|update|upgrade,
    upload|use|vacuum|verify|visit|vote|wake|walk|wash|watch|wear|weigh|wipe|wish|withdraw|write,
    spend|nag|quit|locate|negotiate|obtain|redeem|reimburse|reinstall|replant|respray|retrieve,
    reupload|scrap|dm|whatsapp|venmo|marinate|rehearse|reconcile|recheck|resend|resubmit|inflate,
    refuel|jog|swim|postpone|extend|delay|stand|sit"
);

phrase_set!(
    /// Words that are as often a noun, an adjective or a name, and need an object to count as a verb.
    pub NOUN_LIKE_VERBS = "air|archive|back|backup|bag|balance|bill|bin|bleach|block|box|brush,
    budget|burn|cash|clip|copy|count|cover|cycle|deposit|design|draft|drain|draw|dress|drill,
    drink|dry|dump|dust|exchange|exercise|export|fax|file|film|flip|frame|glue|google|grade|grill,
    groom|hand|head|heat|hem|hit|hold|hook|host|ice|invoice|iron|label|lay|light|list|log|mail,
    mark|message|mix|mop|mount|nip|note|offer|oil|outline|paint|park|patch|peel|phone|photocopy,
    photograph|plant|play|plug|polish|pop|post|practice|present|press|pull|pump|quote|rake|record,
    release|rent|report|request|ring|roast|sand|seal|search|service|ship|shop|shovel|show|shower,
    shut|slack|soak|spray|stain|stick|stock|store|strip|swing|switch|sync|tape|test|tie|tip|top,
    toss|touch|track|train|type|warm|water|wax|weed|wire|work|workout|wrap,
    loop|circle|dial"
);

phrase_set!(
    /// Verbs whose object is often a list of things.
    pub LIST_VERBS = "buy|get|grab|order|purchase|pack|bring|fetch|need|restock|add|shopping,
    groceries|grocery, pick up"
);

phrase_set!(
    /// Verbs that are a whole task with no object, so "shower and call Jo" is two tasks.
    pub INTRANSITIVE_VERBS = "exercise|meditate|shower|shave|stretch|study|jog|swim|run|pray,
    relax|vote|workout, wash|tidy|clean|wake|get up, work out"
);

phrase_set!(
    /// Verbs that take a second verb or a clause: "help move the sofa", "say I need to leave".
    pub LINKING_VERBS = "go|come|help|let|make|try|say|says|said|saying|think|know|mention,
    explain|sure|and|please|don't|to"
);
