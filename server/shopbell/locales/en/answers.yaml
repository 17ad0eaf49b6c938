# Answers to a yes-or-no question. A phrase inside a longer one is ignored.
phrases:
  agreement: >-
    yes, y, ye, yeah, yea, yeh, yep, yup, ya, yse, sure, ok, okay, okey, k, alright, all right,
    right, correct, exactly, perfect, great, good, fine, lovely, awesome, cool, absolutely,
    definitely, of course, confirm*, agreed, deal, go ahead, go for it, do it, let's do it, please
    do, place it, place the order, place my order, order it, book it, sounds good, sounds great,
    looks good, looks great, looks right, all good, works, works for me, why not, no problem, no
    changes, i'll take it, sure thing, bet, you bet, yessir, si, sim, go on, go on then, brilliant,
    fab, suits me, that will do
  refusal: >-
    no, n, nope, nah, not, don't, never, wrong, incorrect, not right, not correct, not quite, not
    really, not yet, not now, not sure, not ok, not good, wait, hold on, hang on
  courtesy: >-
    please, pls, plz, thanks, thank you, thx, ty, cheers, so much, very much, a lot, that, thats,
    it, its, is, all, everything, i, oh, ah, well, then, and, very, sorry, hi, hello, hmm, um,
    actually, sir, madam, mate, dear, would be, will be, ta, x, xx, hun, babe, thank u
  instruction: do it, let's do it, go ahead, go for it, order it, go on then
