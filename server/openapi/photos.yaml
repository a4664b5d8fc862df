logo: {}
photo: {}
