//! Tells notes in other languages from English ones, whose rules would damage them.

use super::{Token, TokenKind, phrase_set};
use crate::extraction::vocabulary::is_common_english_word;

phrase_set!(
    /// Frequent words of notes in other languages that are written in the Latin alphabet.
    FOREIGN_WORDS = "el|la|los|las|del|al|y|que|para|por|con|una|mañana|hoy|comprar|llamar,
    recuérdame|le|les|des|du|de|et|à|au|pour|avec|une|demain|aujourd'hui|acheter|appeler,
    rappelle-moi|chez|der|die|das|den|dem|und|ich|mich|mit|zum|zur|für|nicht|uhr|morgen|heute,
    kaufen|anrufen|muss|il|di|alle|della|che|domani|oggi|comprare|chiamare|ricordami|devo|os|às,
    ao|da|com|uma|não|amanhã|hoje|ligar|lembre-me|het|een|en|om|naar|ik|niet|uur|vandaag|kopen,
    bellen|och|og|att|på|imorgon|jag|jeg|lunes|martes|miércoles|jueves|viernes|sábado|domingo,
    lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|montag|dienstag|mittwoch|donnerstag,
    freitag|samstag|sonntag|termin|maandag|dinsdag|woensdag|donderdag|vrijdag|lunedì|martedì,
    mercoledì|giovedì|venerdì|sabato|domenica|segunda|terça|quarta|quinta|sexta|się|nie|jutro,
    kupić|ve|yarın|için|saat|besok|yang|untuk|hai|ko|kal|karna|baje"
);

/// The Latin blocks of Unicode end here.
const LAST_LATIN_CHARACTER: char = '\u{24f}';

pub fn is_foreign_text(tokens: &[Token]) -> bool {
    let words = || {
        tokens
            .iter()
            .filter(|token| token.kind == TokenKind::Word)
            .map(|token| &*token.word)
    };
    let is_foreign = |word: &&str| {
        word.starts_with(|c| c > LAST_LATIN_CHARACTER) || FOREIGN_WORDS.contains(word)
    };
    let foreign_count = words().filter(is_foreign).count();
    // Words of one or two letters ("a", "no", "in") occur in too many languages to be evidence.
    foreign_count > 0
        && foreign_count
            > 2 * words()
                .filter(|word| word.len() > 2 && is_common_english_word(word))
                .count()
}
