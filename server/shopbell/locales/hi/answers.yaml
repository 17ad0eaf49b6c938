phrases:
  agreement: हाँ, हां, जी, ठीक, सही, बिल्कुल, पक्का, कर दो, कर दीजिए, ok, yes, haan
  refusal: नहीं, मत, गलत, रुको, nahi
  courtesy: धन्यवाद, शुक्रिया, है
