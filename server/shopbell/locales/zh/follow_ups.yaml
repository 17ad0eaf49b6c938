default: '[{name}，]您好！还有什么可以帮您的吗？如不想收到跟进消息，请回复 STOP。'
opt_out_reply: '好的[，{name}]。我们不会再发送跟进消息。欢迎随时联系我们。'
opt_out_phrases:
  - 停止
  - 退订
  - 退訂
  - 取消订阅
  - 别再发了
  - 不要再发了
