request: "应付{amount}，付款方式：\n{instructions}\n\n付款后，请把付款凭证的照片或PDF发到这里。"
receipt_received: '[{name}，]谢谢！凭证已收到，我们核对后会通知您。'
receipt_rejected: '[{name}，]抱歉，我们没有查到与这张凭证对应的{amount}款项。请核对后重新发送凭证。'
late_receipt_received: '[{name}，]谢谢。这是在取消之后收到的，我们核对后会回复您。'
late_receipt_rejected: '[{name}，]抱歉，我们没有查到{amount}的款项，因此仍为取消状态。如有疑问，请联系我们。'
