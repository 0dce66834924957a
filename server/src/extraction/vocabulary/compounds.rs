//! Names and compounds whose words only look like a date, a request, a priority or a new task.

use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(
    pub NAMES = "black|good|casual|freaky friday, cyber|easter|blue|manic monday,
    easter|palm|mothering|remembrance sunday, maundy thursday, ash wednesday,
    ruby|shrove|super|fat|pancake tuesday, tgi friday|fridays|friday's, saturday night live|fever,
    monday|thursday|sunday night football, sunday school|roast|paper|papers|times|best, usa today,
    the today|tonight show, tomorrow never dies, tomorrow's world, seven|7 eleven, five guys,
    stop and shop"
);
phrase_set!(
    COMPOUNDS = "urgent care, priority mail|pass|boarding, morning after pill, midnight mass|snack,
    thank you note|notes|card|cards|letter|letters|email|emails|gift,
    say thanks|bye|goodbye|hello|hi|sorry|please, say thank you, pick and mix, wash and go|fold|dry,
    cut and color|colour, cut and blow dry, park and ride, meet and greet, show and tell,
    cash and carry, hide and seek, click and collect, rock and roll, research and development,
    lost and found, half and half, bed and breakfast, night and day, one to|on one, dry clean,
    pull request, gift|bubble wrap, washing up liquid, make up remover, bake sale,
    book club|fair|shelf|shelves|store|report|bag|signing, pay check|stub|day|rise|raise|slip,
    order form|number, email address, call center|centre, text book|message, check book,
    wash cloth|cloths|bag, swim lesson|lessons|class|meet|team|practice,
    return ticket|flight|label, clean sheets|clothes|towels, update meeting, study group|guide,
    open house|day|evening, watch strap|battery, water|phone bill|bills,
    phone charger|case|number|line"
);
phrase_set!(
    /// Nouns whose last word can also open the next task: "vacuum the car wash the dog".
    VERB_FINAL_COMPOUNDS = "oil|tire|tyre change, car|body|face|mouth wash, blood|eye|driving test,
    blood work, phone|conference|video|zoom|team|client|sales call, cling|plastic wrap,
    nail|shoe polish, ice pack, baby|bridal|wedding shower"
);

/// Skips words that belong to a title as one unit.
pub fn skip_compound(cursor: &mut Cursor) -> Option<()> {
    if cursor.skip_phrase(&NAMES) || cursor.skip_phrase(&COMPOUNDS) {
        return Some(());
    }
    cursor.expect_phrase(&VERB_FINAL_COMPOUNDS)?;
    (!matches!(cursor.word(), "the" | "my" | "our")).then_some(())
}
