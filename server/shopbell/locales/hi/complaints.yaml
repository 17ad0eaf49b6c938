late: देर से आया, देर से मिला, नहीं आया, नहीं मिला, नहीं पहुंचा, nahi aaya, nahi mila
damaged: टूटा, टूटी, toota
wrong_item: गलत सामान, गलत ऑर्डर, galat order
missing_item: सामान कम, गायब
overcharged: दो बार कट*, ज्यादा पैसे
rudeness: बदतमीज*, खराब सेवा
