priceListPreview: {}
