// Written by `npm run generate:sample-region`.
export const LANDMARKS = {
  "companies": {
    "depot": {
      "name": "Salmach Spedition",
      "address": "Gaußstraße 13, 84601 Erlbruck",
      "lat": 48.324972,
      "lon": 12.777794,
      "timeZone": "Europe/Berlin"
    },
    "paintFactory": {
      "name": "Erlbach Lacke GmbH",
      "address": "Hertzstraße 5, 84601 Erlbruck",
      "lat": 48.307609,
      "lon": 12.74172,
      "timeZone": "Europe/Berlin"
    },
    "beverageWholesaler": {
      "name": "Getränke Aumüller",
      "address": "Faradaystraße 1, 84601 Erlbruck",
      "lat": 48.318504,
      "lon": 12.780175,
      "timeZone": "Europe/Berlin"
    },
    "hardwareStore": {
      "name": "Baumarkt Erlbruck",
      "address": "Industriestraße 5, 84601 Erlbruck",
      "lat": 48.326412,
      "lon": 12.787433,
      "timeZone": "Europe/Berlin"
    },
    "metalWorks": {
      "name": "Rettner Metallbau",
      "address": "Kranstraße 3, 84601 Erlbruck",
      "lat": 48.303114,
      "lon": 12.746653,
      "timeZone": "Europe/Berlin"
    },
    "paperMill": {
      "name": "Papierwerk Erlbruck",
      "address": "Fabrikstraße 12, 84601 Erlbruck",
      "lat": 48.311075,
      "lon": 12.748837,
      "timeZone": "Europe/Berlin"
    },
    "furnitureFactory": {
      "name": "Möbelwerk Tannfeld",
      "address": "Frachtstraße 3, 84615 Tannstetten",
      "lat": 48.345139,
      "lon": 13.026085,
      "timeZone": "Europe/Berlin"
    },
    "machineFactory": {
      "name": "Hollrieder Maschinenbau",
      "address": "Curiestraße 1, 84615 Tannstetten",
      "lat": 48.350806,
      "lon": 13.01437,
      "timeZone": "Europe/Berlin"
    },
    "coldStore": {
      "name": "Kühlhaus Tannstetten",
      "address": "Keplerstraße 2, 84615 Tannstetten",
      "lat": 48.346008,
      "lon": 13.02343,
      "timeZone": "Europe/Berlin"
    },
    "dairy": {
      "name": "Molkerei Moosbering",
      "address": "Wattstraße 2, 84624 Moosbering",
      "lat": 48.22983,
      "lon": 12.741805,
      "timeZone": "Europe/Berlin"
    },
    "sawmill": {
      "name": "Sägewerk Lindacher",
      "address": "Pascalstraße 6, 84624 Moosbering",
      "lat": 48.231608,
      "lon": 12.747791,
      "timeZone": "Europe/Berlin"
    },
    "chemicalPlant": {
      "name": "Florach Chemie GmbH",
      "address": "Fabrikstraße 2, 5801 Sankt Florach",
      "lat": 48.182349,
      "lon": 13.145404,
      "timeZone": "Europe/Vienna"
    },
    "buildersMerchant": {
      "name": "Baustoffe Edtmaier",
      "address": "Gießereistraße 2, 5801 Sankt Florach",
      "lat": 48.182502,
      "lon": 13.137295,
      "timeZone": "Europe/Vienna"
    },
    "brewery": {
      "name": "Brauerei Sankt Florach",
      "address": "Keplerstraße 8, 5801 Sankt Florach",
      "lat": 48.175677,
      "lon": 13.144665,
      "timeZone": "Europe/Vienna"
    },
    "distributionCenter": {
      "name": "Kogel Zentrallager",
      "address": "Zinnstraße 2, 5801 Sankt Florach",
      "lat": 48.184861,
      "lon": 13.149539,
      "timeZone": "Europe/Vienna"
    }
  },
  "townHalls": {
    "erlbruck": {
      "name": "Rathaus Erlbruck",
      "address": "Stadtring 2, 84601 Erlbruck",
      "lat": 48.304633,
      "lon": 12.781706,
      "timeZone": "Europe/Berlin"
    },
    "tannstetten": {
      "name": "Rathaus Tannstetten",
      "address": "Stadtring 47, 84615 Tannstetten",
      "lat": 48.362412,
      "lon": 13.026677,
      "timeZone": "Europe/Berlin"
    },
    "sanktFlorach": {
      "name": "Rathaus Sankt Florach",
      "address": "Stadtring 104, 5801 Sankt Florach",
      "lat": 48.174955,
      "lon": 13.115498,
      "timeZone": "Europe/Vienna"
    }
  },
  "fuelStations": {
    "motorwayEastbound": {
      "name": "Rasthof Lindholz Süd",
      "address": "84666 Ostlstetten",
      "lat": 48.349785,
      "lon": 12.847816,
      "timeZone": "Europe/Berlin",
      "osmId": 1,
      "brand": "Viatank"
    },
    "motorwayWestbound": {
      "name": "Rasthof Lindholz Nord",
      "address": "84666 Ostlstetten",
      "lat": 48.351068,
      "lon": 12.847188,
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
      "address": "84666 Ostlstetten",
      "lat": 48.350038,
      "lon": 12.849057,
      "timeZone": "Europe/Berlin",
      "osmId": 2
    },
    "motorwayWestbound": {
      "name": "Rasthof Lindholz Nord",
      "address": "84666 Ostlstetten",
      "lat": 48.350788,
      "lon": 12.845921,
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
      "lat": 48.323363,
      "lon": 13.065621,
      "timeZone": "Europe/Berlin",
      "osmId": 21
    },
    "borderWestbound": {
      "name": "Rastplatz Florachtal",
      "address": "5877 Birnenberg",
      "lat": 48.204753,
      "lon": 13.170833,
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
        "address": "5810 Bruckedt",
        "lat": 48.23279,
        "lon": 12.977949,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "5810 Bruckedt",
        "lat": 48.231249,
        "lon": 12.982375,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "5810 Bruckedt",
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
        "address": "5847 Otzenwang",
        "lat": 48.152873,
        "lon": 12.933793,
        "timeZone": "Europe/Vienna"
      },
      "after": {
        "address": "5847 Otzenwang",
        "lat": 48.144295,
        "lon": 12.920945,
        "timeZone": "Europe/Vienna"
      }
    },
    "tunnelB": {
      "before": {
        "address": "84661 Kolmenkirchen",
        "lat": 48.238926,
        "lon": 12.868457,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84661 Kolmenkirchen",
        "lat": 48.237034,
        "lon": 12.862481,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84661 Kolmenkirchen",
        "lat": 48.235429,
        "lon": 12.856328,
        "timeZone": "Europe/Berlin"
      }
    },
    "tunnelC": {
      "before": {
        "address": "84630 Uferding",
        "lat": 48.281718,
        "lon": 13.004775,
        "timeZone": "Europe/Berlin"
      },
      "middle": {
        "address": "84630 Uferding",
        "lat": 48.280577,
        "lon": 12.99727,
        "timeZone": "Europe/Berlin"
      },
      "after": {
        "address": "84621 Salmhausen",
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
        "address": "5867 Kienlhausen",
        "lat": 48.272536,
        "lon": 13.15752,
        "timeZone": "Europe/Vienna"
      },
      "middle": {
        "address": "5867 Kienlhausen",
        "lat": 48.260678,
        "lon": 13.16565,
        "timeZone": "Europe/Vienna"
      },
      "after": {
        "address": "5867 Kienlhausen",
        "lat": 48.248072,
        "lon": 13.170435,
        "timeZone": "Europe/Vienna"
      }
    }
  },
  "roadworks": [
    {
      "lat": 48.343754,
      "lon": 12.949675
    },
    {
      "lat": 48.342701,
      "lon": 12.954486
    },
    {
      "lat": 48.341647,
      "lon": 12.959297
    },
    {
      "lat": 48.340649,
      "lon": 12.964135
    },
    {
      "lat": 48.339766,
      "lon": 12.969023
    }
  ]
};
