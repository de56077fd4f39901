// One import each: the package's index would bundle every flag in the world.
import AE from "country-flag-icons/string/1x1/AE";
import AL from "country-flag-icons/string/1x1/AL";
import AR from "country-flag-icons/string/1x1/AR";
import AU from "country-flag-icons/string/1x1/AU";
import AZ from "country-flag-icons/string/1x1/AZ";
import BA from "country-flag-icons/string/1x1/BA";
import BH from "country-flag-icons/string/1x1/BH";
import BR from "country-flag-icons/string/1x1/BR";
import CA from "country-flag-icons/string/1x1/CA";
import CH from "country-flag-icons/string/1x1/CH";
import CL from "country-flag-icons/string/1x1/CL";
import CN from "country-flag-icons/string/1x1/CN";
import CO from "country-flag-icons/string/1x1/CO";
import CR from "country-flag-icons/string/1x1/CR";
import CZ from "country-flag-icons/string/1x1/CZ";
import DK from "country-flag-icons/string/1x1/DK";
import DZ from "country-flag-icons/string/1x1/DZ";
import EG from "country-flag-icons/string/1x1/EG";
import EU from "country-flag-icons/string/1x1/EU";
import GB from "country-flag-icons/string/1x1/GB";
import GE from "country-flag-icons/string/1x1/GE";
import HK from "country-flag-icons/string/1x1/HK";
import HU from "country-flag-icons/string/1x1/HU";
import ID from "country-flag-icons/string/1x1/ID";
import IL from "country-flag-icons/string/1x1/IL";
import IN from "country-flag-icons/string/1x1/IN";
import IQ from "country-flag-icons/string/1x1/IQ";
import IS from "country-flag-icons/string/1x1/IS";
import JO from "country-flag-icons/string/1x1/JO";
import JP from "country-flag-icons/string/1x1/JP";
import KR from "country-flag-icons/string/1x1/KR";
import KW from "country-flag-icons/string/1x1/KW";
import KZ from "country-flag-icons/string/1x1/KZ";
import LB from "country-flag-icons/string/1x1/LB";
import LK from "country-flag-icons/string/1x1/LK";
import LY from "country-flag-icons/string/1x1/LY";
import MA from "country-flag-icons/string/1x1/MA";
import MD from "country-flag-icons/string/1x1/MD";
import MK from "country-flag-icons/string/1x1/MK";
import MX from "country-flag-icons/string/1x1/MX";
import MY from "country-flag-icons/string/1x1/MY";
import NO from "country-flag-icons/string/1x1/NO";
import NZ from "country-flag-icons/string/1x1/NZ";
import OM from "country-flag-icons/string/1x1/OM";
import PE from "country-flag-icons/string/1x1/PE";
import PH from "country-flag-icons/string/1x1/PH";
import PK from "country-flag-icons/string/1x1/PK";
import PL from "country-flag-icons/string/1x1/PL";
import QA from "country-flag-icons/string/1x1/QA";
import RO from "country-flag-icons/string/1x1/RO";
import RS from "country-flag-icons/string/1x1/RS";
import RU from "country-flag-icons/string/1x1/RU";
import SA from "country-flag-icons/string/1x1/SA";
import SE from "country-flag-icons/string/1x1/SE";
import SG from "country-flag-icons/string/1x1/SG";
import SY from "country-flag-icons/string/1x1/SY";
import TH from "country-flag-icons/string/1x1/TH";
import TN from "country-flag-icons/string/1x1/TN";
import TR from "country-flag-icons/string/1x1/TR";
import TW from "country-flag-icons/string/1x1/TW";
import UA from "country-flag-icons/string/1x1/UA";
import US from "country-flag-icons/string/1x1/US";
import UY from "country-flag-icons/string/1x1/UY";
import ZA from "country-flag-icons/string/1x1/ZA";

const FLAGS: Record<string, string> = {
	AE,
	AL,
	AR,
	AU,
	AZ,
	BA,
	BH,
	BR,
	CA,
	CH,
	CL,
	CN,
	CO,
	CR,
	CZ,
	DK,
	DZ,
	EG,
	EU,
	GB,
	GE,
	HK,
	HU,
	ID,
	IL,
	IN,
	IQ,
	IS,
	JO,
	JP,
	KR,
	KW,
	KZ,
	LB,
	LK,
	LY,
	MA,
	MD,
	MK,
	MX,
	MY,
	NO,
	NZ,
	OM,
	PE,
	PH,
	PK,
	PL,
	QA,
	RO,
	RS,
	RU,
	SA,
	SE,
	SG,
	SY,
	TH,
	TN,
	TR,
	TW,
	UA,
	US,
	UY,
	ZA,
};

/** A currency's code starts with its country's. */
export const flagOf = (currency: string): string | undefined => FLAGS[currency.slice(0, 2)];
