links: {}
link: {}
sharePage: {}
sharePdf: {}
shareLogo: {}
sharePhoto: {}
shareApproval: {}
