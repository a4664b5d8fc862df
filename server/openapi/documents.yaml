document: {}
