late: 还没到, 没收到, 没有收到, 太慢, 送晚了, 延误
damaged: 坏了, 破损, 碎了, 压坏
wrong_item: 发错, 送错
missing_item: 少发, 漏发, 少了
overcharged: 重复扣款, 扣了两次, 多收
rudeness: 态度差, 态度不好, 服务差
