address: 路, 街, 小区, 号楼
