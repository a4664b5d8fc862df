sessions: {}
session: {}
account: {}
export: {}
