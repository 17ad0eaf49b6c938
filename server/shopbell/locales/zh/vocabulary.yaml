conjunctions: 和 或
stop_words: >-
  的 了 吗 嗎 呢 吧 啊 呀 哦 嘛 我 你 您 他 她 它 们 們 这 這 那 个 個 是 在 有 没 沒 不
  也 还 還 都 就 很 请 請 问 問 想 要 能 可 以 会 會 给 給 一 两 下 些 什 么 麼 怎 哪 里
  裡 儿 把 到 对 用 做 带 含 份 亲 款
attribute_words: 码 号 色
intents:
  greeting: >-
    你好, 您好, 嗨, 哈喽, 早上好, 下午好, 晚上好, 早安, 在吗, 在嗎, 有人吗
  introduction: 我叫
  thanks: 谢谢, 謝謝, 多谢, 感谢, 非常感谢, 谢了
  praise: 好吃, 太棒, 很喜欢, 漂亮, 好看
  goodbye: 再见, 再見, 拜拜, 晚安, 明天见
  acknowledgement: ok, 好, 好的, 明白, 知道了, 收到, 嗯, 不用了
  affirmation: 是的, 对的, 当然
  negation: 不, 没
  condition: 如果, 万一, 要是
  question: 吗, 嗎, 什么, 什麼, 怎么, 哪, 几点, 多久, 能不能, 可不可以
  identity: 机器人, 機器人, 你是谁, 是真人, 你是人, 人工智能
  person: 人工, 真人, 客服, 老板, 店长, 经理, 工作人员
  talk: 转, 轉, 找, 联系
  complaint: >-
    投诉, 投訴, 差评, 太差, 很差, 失望, 骗子, 没收到, 还没到, 坏了, 坏的, 破损, 碎了,
    发错, 变质, 难吃, 质量问题
  price: &price >-
    价格, 價格, 价钱, 多少钱, 多少錢, 多少, 怎么卖, 费用, 收费, 什么价
  stock: 有货, 有貨, 现货, 库存, 有没有, 还有, 有, 卖, 卖完
  quantity: 多少个, 几个, 多少件, 剩多少, 数量
  buy: 买, 買, 购买, 下单, 订购, 我要, 想要
  details: 介绍, 详情, 详细
  price_list: 价目表, 价格表, 價目表, 报价单, 菜单, 菜單, 产品, 卖什么, 有什么
  catalog: 目录, 目錄, 产品目录
  file: 文件, pdf, 手册, 资料, 照片, 图片, 发我, 发给我, 发一下
topics:
  price: *price
  currency: 元, 块
  hours: 营业, 營業, 营业时间, 开门, 開門, 关门, 几点, 幾點, 打烊, 休息
  address: 地址, 位置, 在哪, 怎么走, 位于
  delivery: 配送, 送货, 送貨, 外送, 外卖, 快递, 发货, 运费, 包邮, 送到
  order_status: 我的订单, 我的快递, 物流, 单号
  pickup: 自取, 自提
  payment: 付款, 支付, 现金, 刷卡, 信用卡, 微信, 转账
  deposit: 定金, 押金, 另加
  parking: 停车, 停車, 车位
  phone: 电话, 联系方式
  booking: 预约, 預約, 预订
  cancellation: 取消, 改期
  warranty: 保修, 质保
  pets: 宠物, 狗, 猫
  children: 儿童, 小孩, 孩子
  wifi: wifi, 无线网
  refund: 退款, 退货, 退貨, 退换, 换货, 退钱, 退
  discount: 折扣, 打折, 优惠, 優惠, 便宜
  allergy: 过敏, 過敏
  gluten: 麸质, 小麦
  nuts: 坚果, 花生, 核桃, 榛子
  dairy: 乳糖, 牛奶, 乳制品
  egg: 鸡蛋
  vegan: 纯素, 素食
  halal: 清真
  health: 孕妇, 怀孕, 糖尿病, 哺乳, 药物, 副作用
