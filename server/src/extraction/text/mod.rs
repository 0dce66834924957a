//! Turns text into tokens and matches words, phrases and numbers in them.

mod cursor;
pub mod language;
mod list_markers;
pub mod numbers;
mod phrase_set;
mod shorthand;
mod spelling;
mod tokens;
mod words;

pub use cursor::Cursor;
pub use phrase_set::PhraseSet;
pub(super) use phrase_set::phrase_set;
pub use tokens::{Token, TokenKind, is_space, tokenize};
