import ad from './data/ad.json';
import at from './data/at.json';
import be from './data/be.json';
import bg from './data/bg.json';
import ch from './data/ch.json';
import cz from './data/cz.json';
import de from './data/de.json';
import dk from './data/dk.json';
import ee from './data/ee.json';
import es from './data/es.json';
import fi from './data/fi.json';
import fr from './data/fr.json';
import gb from './data/gb.json';
import gr from './data/gr.json';
import hr from './data/hr.json';
import hu from './data/hu.json';
import it from './data/it.json';
import li from './data/li.json';
import lt from './data/lt.json';
import lu from './data/lu.json';
import lv from './data/lv.json';
import nl from './data/nl.json';
import pl from './data/pl.json';
import pt from './data/pt.json';
import ro from './data/ro.json';
import rs from './data/rs.json';
import se from './data/se.json';
import si from './data/si.json';
import sk from './data/sk.json';

// prettier-ignore
export const TARIFF_FILES: Record<string, unknown> = {
  ad, at, be, bg, ch, cz, de, dk, ee, es, fi, fr, gb, gr,
  hr, hu, it, li, lt, lu, lv, nl, pl, pt, ro, rs, se, si, sk,
};
