// A wedge scanner presses keys, and the device turns them into characters. When the two are set to
// different layouts, "SC:S1;W:1500;U:g" arrives as "SCÖS1öWÖ1500öUÖg".

/** Each layout's keys in the same order, plain and then with Shift. "◌" types nothing by itself. */
const LAYOUTS = {
	us: "1234567890-=qwertyuiop[]asdfghjkl;'\\zxcvbnm,./`!@#$%^&*()_+QWERTYUIOP{}ASDFGHJKL:\"|ZXCVBNM<>?~",
	british:
		"1234567890-=qwertyuiop[]asdfghjkl;'#zxcvbnm,./`!\"£$%^&*()_+QWERTYUIOP{}ASDFGHJKL:@~ZXCVBNM<>?¬",
	german:
		"1234567890ß◌qwertzuiopü+asdfghjklöä#yxcvbnm,.-◌!\"§$%&/()=?◌QWERTZUIOPÜ*ASDFGHJKLÖÄ'YXCVBNM;:_°",
	swiss:
		"1234567890'◌qwertzuiopü◌asdfghjklöä$yxcvbnm,.-§+\"*ç%&/()=?◌QWERTZUIOPè!ASDFGHJKLéà£YXCVBNM;:_°",
	french:
		"&é\"'(-è_çà)=azertyuiop◌$qsdfghjklmù*wxcvbn,;:!²1234567890°+AZERTYUIOP◌£QSDFGHJKLM%µWXCVBN?./§~",
	belgian:
		"&é\"'(§è!çà)-azertyuiop◌$qsdfghjklmùµwxcvbn,;:=²1234567890°_AZERTYUIOP◌*QSDFGHJKLM%£WXCVBN?./+³",
	swedishAndFinnish:
		"1234567890+◌qwertyuiopå◌asdfghjklöä'zxcvbnm,.-§!\"#¤%&/()=?◌QWERTYUIOPÅ◌ASDFGHJKLÖÄ*ZXCVBNM;:_½",
	danish:
		"1234567890+◌qwertyuiopå◌asdfghjklæø'zxcvbnm,.-½!\"#¤%&/()=?◌QWERTYUIOPÅ◌ASDFGHJKLÆØ*ZXCVBNM;:_§",
	norwegian:
		"1234567890+\\qwertyuiopå◌asdfghjkløæ'zxcvbnm,.-|!\"#¤%&/()=?◌QWERTYUIOPÅ◌ASDFGHJKLØÆ*ZXCVBNM;:_§",
	spanish:
		"1234567890'¡qwertyuiop◌+asdfghjklñ◌çzxcvbnm,.-º!\"·$%&/()=?¿QWERTYUIOP◌*ASDFGHJKLÑ◌ÇZXCVBNM;:_ª",
	italian:
		"1234567890'ìqwertyuiopè+asdfghjklòàùzxcvbnm,.-\\!\"£$%&/()=?^QWERTYUIOPé*ASDFGHJKLç°§ZXCVBNM;:_|",
	portuguese:
		"1234567890'«qwertyuiop+◌asdfghjklçº◌zxcvbnm,.-\\!\"#$%&/()=?»QWERTYUIOP*◌ASDFGHJKLÇª◌ZXCVBNM;:_|",
	brazilian:
		"1234567890-=qwertyuiop◌[asdfghjklç◌]zxcvbnm,.;'!@#$%◌&*()_+QWERTYUIOP◌{ASDFGHJKLÇ◌}ZXCVBNM<>:\"",
	czech:
		"+ěščřžýáíé=◌qwertzuiopú)asdfghjklů§◌yxcvbnm,.-;1234567890%◌QWERTZUIOP/(ASDFGHJKL\"!'YXCVBNM?:_◌",
	slovak:
		'+ľščťžýáíé=◌qwertzuiopúäasdfghjklô§ňyxcvbnm,.-;1234567890%◌QWERTZUIOP/(ASDFGHJKL"!)YXCVBNM?:_◌',
	hungarian:
		"123456789öüóqwertzuiopőúasdfghjkléáűyxcvbnm,.-0'\"+!%/=()ÖÜÓQWERTZUIOPŐÚASDFGHJKLÉÁŰYXCVBNM?:_§",
	croatianAndSlovene:
		"1234567890'+qwertzuiopšđasdfghjklčćžyxcvbnm,.-`!\"#$%&/()=?*QWERTZUIOPŠĐASDFGHJKLČĆŽYXCVBNM;:_~",
	turkish:
		"1234567890*-qwertyuıopğüasdfghjklşi,zxcvbnmöç.\"!'^+%&/()=?_QWERTYUIOPĞÜASDFGHJKLŞİ;ZXCVBNMÖÇ:é",
	russian:
		'1234567890-=йцукенгшщзхъфывапролджэ\\ячсмитьбю.ё!"№;%:?*()_+ЙЦУКЕНГШЩЗХЪФЫВАПРОЛДЖЭ/ЯЧСМИТЬБЮ,Ё',
};

/** What a scanner may have meant by the keys that arrived as `text`, for each pair of layouts. */
export function textsOnOtherLayouts(text) {
	const layouts = Object.values(LAYOUTS);
	const characters = [...text];
	const texts = new Set();
	for (const device of layouts) {
		const keys = characters.map((character) => device.indexOf(character));
		for (const scanner of layouts) {
			texts.add(keys.map((key, at) => scanner[key] ?? characters[at]).join(""));
		}
	}
	texts.delete(text);
	return [...texts];
}
