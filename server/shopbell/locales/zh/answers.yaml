phrases:
  agreement: 是, 好, 对, 對, 行, 嗯, 可以, 确认, 確認, 确定, 没问题, 没错, 下单, ok
  refusal: 不, 别, 错, 等等
  courtesy: 谢谢, 的, 请
