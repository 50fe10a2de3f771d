// Written by `npm run generate:sample-region`.
export const LANDMARKS = {
  "companies": {
    "depot": {
      "name": "Salmach Spedition",
      "address": "Ziegeleiring 11, 84601 Erlbruck",
      "lat": 48.324828,
      "lon": 12.778078,
      "timeZone": "Europe/Berlin"
    },
    "paintFactory": {
      "name": "Erlbach Lacke GmbH",
      "address": "Keplerstraße 3, 84601 Erlbruck",
      "lat": 48.304192,
      "lon": 12.749591,
      "timeZone": "Europe/Berlin"
    },
    "beverageWholesaler": {
      "name": "Getränke Aumüller",
      "address": "Lagerstraße 2, 84601 Erlbruck",
      "lat": 48.324797,
      "lon": 12.787414,
      "timeZone": "Europe/Berlin"
    },
    "hardwareStore": {
      "name": "Baumarkt Erlbruck",
      "address": "Bunsenring 4, 84601 Erlbruck",
      "lat": 48.324135,
      "lon": 12.772047,
      "timeZone": "Europe/Berlin"
    },
    "metalWorks": {
      "name": "Rettner Metallbau",
      "address": "Ziegeleistraße 5, 84601 Erlbruck",
      "lat": 48.304394,
      "lon": 12.74385,
      "timeZone": "Europe/Berlin"
    },
    "paperMill": {
      "name": "Papierwerk Erlbruck",
      "address": "Liebigring 2, 84601 Erlbruck",
      "lat": 48.306885,
      "lon": 12.741273,
      "timeZone": "Europe/Berlin"
    },
    "furnitureFactory": {
      "name": "Möbelwerk Tannfeld",
      "address": "Kontorring 2, 84615 Tannstetten",
      "lat": 48.344543,
      "lon": 13.013197,
      "timeZone": "Europe/Berlin"
    },
    "machineFactory": {
      "name": "Hollrieder Maschinenbau",
      "address": "Werkstraße 11, 84615 Tannstetten",
      "lat": 48.346392,
      "lon": 13.019899,
      "timeZone": "Europe/Berlin"
    },
    "coldStore": {
      "name": "Kühlhaus Tannstetten",
      "address": "Speicherring 3, 84615 Tannstetten",
      "lat": 48.343135,
      "lon": 13.021394,
      "timeZone": "Europe/Berlin"
    },
    "dairy": {
      "name": "Molkerei Moosbering",
      "address": "Fabrikstraße 2, 84624 Moosbering",
      "lat": 48.231533,
      "lon": 12.744026,
      "timeZone": "Europe/Berlin"
    },
    "sawmill": {
      "name": "Sägewerk Lindacher",
      "address": "Voltastraße 3, 84624 Moosbering",
      "lat": 48.229575,
      "lon": 12.749416,
      "timeZone": "Europe/Berlin"
    },
    "chemicalPlant": {
      "name": "Florach Chemie GmbH",
      "address": "Gewerbering 16, 5801 Sankt Florach",
      "lat": 48.177427,
      "lon": 13.140228,
      "timeZone": "Europe/Vienna"
    },
    "buildersMerchant": {
      "name": "Baustoffe Edtmaier",
      "address": "Frachtring 3, 5801 Sankt Florach",
      "lat": 48.178089,
      "lon": 13.144275,
      "timeZone": "Europe/Vienna"
    },
    "brewery": {
      "name": "Brauerei Sankt Florach",
      "address": "Liebigstraße 1, 5801 Sankt Florach",
      "lat": 48.175763,
      "lon": 13.143093,
      "timeZone": "Europe/Vienna"
    },
    "distributionCenter": {
      "name": "Kogel Zentrallager",
      "address": "Voltastraße 1, 5801 Sankt Florach",
      "lat": 48.177609,
      "lon": 13.136806,
      "timeZone": "Europe/Vienna"
    }
  },
  "townHalls": {
    "erlbruck": {
      "name": "Rathaus Erlbruck",
      "address": "Stadtring 86, 84601 Erlbruck",
      "lat": 48.302197,
      "lon": 12.769201,
      "timeZone": "Europe/Berlin"
    },
    "tannstetten": {
      "name": "Rathaus Tannstetten",
      "address": "Stadtring 53, 84615 Tannstetten",
      "lat": 48.362017,
      "lon": 13.026726,
      "timeZone": "Europe/Berlin"
    },
    "sanktFlorach": {
      "name": "Rathaus Sankt Florach",
      "address": "Stadtring 108, 5801 Sankt Florach",
      "lat": 48.1743,
      "lon": 13.11308,
      "timeZone": "Europe/Vienna"
    }
  },
  "fuelStations": {
    "motorwayEastbound": {
      "name": "Rasthof Lindholz Süd",
      "address": "84669 Frauendorf",
      "lat": 48.350208,
      "lon": 12.847504,
      "timeZone": "Europe/Berlin",
      "osmId": 1,
      "brand": "Viatank"
    },
    "motorwayWestbound": {
      "name": "Rasthof Lindholz Nord",
      "address": "84669 Frauendorf",
      "lat": 48.351533,
      "lon": 12.847125,
      "timeZone": "Europe/Berlin",
      "osmId": 4,
      "brand": "Viatank"
    },
    "erlbruckTruckStop": {
      "name": "Autohof Erlbruck",
      "address": "84601 Erlbruck",
      "lat": 48.331356,
      "lon": 12.780745,
      "timeZone": "Europe/Berlin",
      "osmId": 7,
      "brand": "Rastoil"
    },
    "erlbruckWest": {
      "name": "Tankpunkt Erlbruck",
      "address": "84601 Erlbruck",
      "lat": 48.306384,
      "lon": 12.755343,
      "timeZone": "Europe/Berlin",
      "osmId": 10,
      "brand": "Tankpunkt"
    },
    "tannstetten": {
      "name": "Autohof Tannstetten",
      "address": "84615 Tannstetten",
      "lat": 48.342077,
      "lon": 13.013863,
      "timeZone": "Europe/Berlin",
      "osmId": 11,
      "brand": "Rastoil"
    },
    "eschenwang": {
      "name": "Tankpunkt Eschenwang",
      "address": "84623 Eschenwang",
      "lat": 48.321206,
      "lon": 12.939177,
      "timeZone": "Europe/Berlin",
      "osmId": 14,
      "brand": "Tankpunkt"
    },
    "salmhausen": {
      "name": "Tankstelle Salmhausen",
      "address": "84621 Salmhausen",
      "lat": 48.250752,
      "lon": 12.925585,
      "timeZone": "Europe/Berlin",
      "osmId": 15,
      "brand": "Salmol"
    },
    "ulmering": {
      "name": "Tankstelle Ulmering",
      "address": "84625 Ulmering",
      "lat": 48.184259,
      "lon": 12.75243,
      "timeZone": "Europe/Berlin",
      "osmId": 16,
      "brand": "Salmol"
    },
    "hochaurach": {
      "name": "Almtank Hochaurach",
      "address": "5812 Hochaurach",
      "lat": 48.1158,
      "lon": 12.871321,
      "timeZone": "Europe/Vienna",
      "osmId": 17,
      "brand": "Almtank"
    },
    "sanktFlorach": {
      "name": "Autohof Sankt Florach",
      "address": "5801 Sankt Florach",
      "lat": 48.181651,
      "lon": 13.153936,
      "timeZone": "Europe/Vienna",
      "osmId": 18,
      "brand": "Almtank"
    }
  },
  "truckParkings": {
    "motorwayEastbound": {
      "name": "Rasthof Lindholz Süd",
      "address": "84669 Frauendorf",
      "lat": 48.350362,
      "lon": 12.848792,
      "timeZone": "Europe/Berlin",
      "osmId": 2
    },
    "motorwayWestbound": {
      "name": "Rasthof Lindholz Nord",
      "address": "84669 Frauendorf",
      "lat": 48.351363,
      "lon": 12.845818,
      "timeZone": "Europe/Berlin",
      "osmId": 5
    },
    "erlbruckTruckStop": {
      "name": "Autohof Erlbruck",
      "address": "84601 Erlbruck",
      "lat": 48.331027,
      "lon": 12.780716,
      "timeZone": "Europe/Berlin",
      "osmId": 8
    },
    "tannstetten": {
      "name": "Autohof Tannstetten",
      "address": "84615 Tannstetten",
      "lat": 48.342377,
      "lon": 13.014107,
      "timeZone": "Europe/Berlin",
      "osmId": 12
    },
    "sanktFlorach": {
      "name": "Autohof Sankt Florach",
      "address": "5801 Sankt Florach",
      "lat": 48.181697,
      "lon": 13.154445,
      "timeZone": "Europe/Vienna",
      "osmId": 19
    },
    "borderEastbound": {
      "name": "Parkplatz Salmachblick",
      "address": "84630 Uferding",
      "lat": 48.3043,
      "lon": 13.122532,
      "timeZone": "Europe/Berlin",
      "osmId": 21
    },
    "borderWestbound": {
      "name": "Rastplatz Florachtal",
      "address": "5842 Rottberg",
      "lat": 48.204802,
      "lon": 13.168887,
      "timeZone": "Europe/Vienna",
      "osmId": 22
    }
  },
  "restrictions": {
    "lowBridge": {
      "before": {
        "address": "84601 Erlbruck",
        "lat": 48.296524,
        "lon": 12.790639,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84601 Erlbruck",
        "lat": 48.294269,
        "lon": 12.79231,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84601 Erlbruck",
        "lat": 48.291942,
        "lon": 12.793756,
        "timeZone": "Europe/Berlin"
      }
    },
    "passableBridge": {
      "before": {
        "address": "84601 Erlbruck",
        "lat": 48.296281,
        "lon": 12.772516,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84601 Erlbruck",
        "lat": 48.293795,
        "lon": 12.77192,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84601 Erlbruck",
        "lat": 48.291306,
        "lon": 12.771343,
        "timeZone": "Europe/Berlin"
      }
    },
    "weightLimit": {
      "before": {
        "address": "84697 Irlbach",
        "lat": 48.23279,
        "lon": 12.977949,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84697 Irlbach",
        "lat": 48.231249,
        "lon": 12.982375,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84697 Irlbach",
        "lat": 48.22934,
        "lon": 12.986462,
        "timeZone": "Europe/Vienna"
      }
    },
    "nightBan": {
      "before": {
        "address": "84622 Lindkofen",
        "lat": 48.314939,
        "lon": 12.842383,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84622 Lindkofen",
        "lat": 48.318348,
        "lon": 12.85546,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84622 Lindkofen",
        "lat": 48.317179,
        "lon": 12.869488,
        "timeZone": "Europe/Berlin"
      }
    },
    "waterZone": {
      "before": {
        "address": "5811 Seewalding",
        "lat": 48.164191,
        "lon": 12.939788,
        "timeZone": "Europe/Vienna"
      },
      "middle": {
        "address": "5869 Engelhofen",
        "lat": 48.152873,
        "lon": 12.933793,
        "timeZone": "Europe/Vienna"
      },
      "after": {
        "address": "5869 Engelhofen",
        "lat": 48.144295,
        "lon": 12.920945,
        "timeZone": "Europe/Vienna"
      }
    },
    "tunnelB": {
      "before": {
        "address": "84687 Otzstetten",
        "lat": 48.238926,
        "lon": 12.868457,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84687 Otzstetten",
        "lat": 48.237034,
        "lon": 12.862481,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84687 Otzstetten",
        "lat": 48.235429,
        "lon": 12.856328,
        "timeZone": "Europe/Berlin"
      }
    },
    "tunnelC": {
      "before": {
        "address": "84655 Walchberg",
        "lat": 48.281718,
        "lon": 13.004775,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84655 Walchberg",
        "lat": 48.280577,
        "lon": 12.99727,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84655 Walchberg",
        "lat": 48.279725,
        "lon": 12.989681,
        "timeZone": "Europe/Berlin"
      }
    },
    "tunnelD": {
      "before": {
        "address": "5801 Sankt Florach",
        "lat": 48.150113,
        "lon": 13.118256,
        "timeZone": "Europe/Vienna"
      },
      "middle": {
        "address": "5816 Kogelham",
        "lat": 48.144535,
        "lon": 13.12125,
        "timeZone": "Europe/Vienna"
      },
      "after": {
        "address": "5816 Kogelham",
        "lat": 48.138684,
        "lon": 13.12264,
        "timeZone": "Europe/Vienna"
      }
    },
    "tunnelE": {
      "before": {
        "address": "5820 Frauenmoos",
        "lat": 48.272818,
        "lon": 13.158488,
        "timeZone": "Europe/Vienna"
      },
      "middle": {
        "address": "5820 Frauenmoos",
        "lat": 48.260713,
        "lon": 13.165747,
        "timeZone": "Europe/Vienna"
      },
      "after": {
        "address": "5820 Frauenmoos",
        "lat": 48.248129,
        "lon": 13.170784,
        "timeZone": "Europe/Vienna"
      }
    }
  },
  "roadworks": [
    {
      "lat": 48.344621,
      "lon": 12.950052
    },
    {
      "lat": 48.344014,
      "lon": 12.955033
    },
    {
      "lat": 48.343383,
      "lon": 12.960009
    },
    {
      "lat": 48.342729,
      "lon": 12.964977
    },
    {
      "lat": 48.342053,
      "lon": 12.969939
    }
  ]
};
