deletions: {}
restore: {}
